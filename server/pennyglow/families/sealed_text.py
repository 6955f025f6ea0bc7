"""Private Mode as other features see it: a row holds `text` or `sealed_text`, never both."""

from typing import Annotated

from pydantic import Field
from sqlalchemy import select

from pennyglow.api.errors import ApiError
from pennyglow.database import db
from pennyglow.families.models import Family

SealedText = Annotated[
    str,
    Field(
        pattern=r"^pg1\.[0-9a-f]{8}\.[A-Za-z0-9+/]{38,}={0,2}$",
        max_length=6000,
        examples=["pg1.00000000." + "A" * 40],
    ),
]


class PlaintextRefusedError(ApiError):
    code = "plaintext_refused"


def is_plaintext_allowed(family: Family) -> bool:
    """Read the switch FOR KEY SHARE, so that enabling it (FOR UPDATE) waits for this write."""
    statement = (
        select(Family.private_mode)
        .filter_by(id=family.id)
        .with_for_update(read=True, key_share=True)
    )
    return not db.session.scalar(statement)


def require_plaintext_allowed(family: Family) -> None:
    if not is_plaintext_allowed(family):
        raise PlaintextRefusedError(f"family {family.id} has Private Mode on")
