"""A child's data as one ZIP archive, and the notice that tells the child about it."""

from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

import structlog
from pydantic_core import to_json
from sqlalchemy import select, update

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import NotFoundError
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.media.service import list_stored_photos, open_photo
from pennyglow.privacy.export_queries import build_export_queries
from pennyglow.privacy.models import DataExport
from pennyglow.privacy.schemas import ExportSummary
from pennyglow.realtime.events import publish_change

README = """\
This is what Pennyglow stores about {name}.

data/     One JSON file for each kind of record. Any text editor opens them.
photos/   The photos. Each is named after its id in data/photo.json.

Amounts are in {currency} with the decimal point left out: 150 means {example_amount}.
Each time includes its offset from UTC.
"sealed_text" and "sealed_excerpt" hold Private Mode text that your device had no key for.
Passwords, PINs and sign-in details are never included.
"""

logger = structlog.get_logger()


def export_child(child: Child, parent: Parent) -> IO[bytes]:
    """Return the archive as a temporary file, which is deleted when it is closed."""
    db.session.add(DataExport(child_id=child.id, parent_id=parent.id))
    db.session.flush()
    publish_change(child.family_id, "privacy", child_id=child.id)

    archive_file = TemporaryFile()  # noqa: SIM115  The response closes it.
    with ZipFile(archive_file, "w") as archive:
        archive.writestr("README.txt", _render_readme(child))
        for table_name, query in build_export_queries(child, parent).items():
            rows = [dict(row) for row in db.session.execute(query).mappings()]
            archive.writestr(f"data/{table_name}.json", to_json(rows, indent=2), ZIP_DEFLATED)
        _write_photos(archive, child)
    archive_file.seek(0)
    return archive_file


def _render_readme(child: Child) -> str:
    decimals = child.family.currency_decimals
    example_amount = f"{150 / 10**decimals:.{decimals}f}"
    return README.format(
        name=child.name, currency=child.family.currency, example_amount=example_amount
    )


def _write_photos(archive: ZipFile, child: Child) -> None:
    for photo in list_stored_photos(child):
        try:
            with open_photo(photo) as file:
                archive.writestr(f"photos/{photo.id}.jpg", file.read())
        except NotFoundError:  # The photo was deleted during the export.
            logger.warning("export_photo_missing", photo_id=str(photo.id))


def find_unseen_export(child: Child) -> ExportSummary | None:
    row = db.session.execute(
        select(Parent.display_name.label("parent_name"), DataExport.created_at)
        .select_from(DataExport)
        .outerjoin(Parent)
        .where(DataExport.child_id == child.id, ~DataExport.is_seen)
        .order_by(DataExport.created_at.desc())
        .limit(1)
    ).one_or_none()
    return ExportSummary.model_validate(row) if row else None


def mark_exports_seen(child: Child) -> None:
    db.session.execute(update(DataExport).filter_by(child_id=child.id).values(is_seen=True))
    publish_change(child.family_id, "privacy", child_id=child.id)
