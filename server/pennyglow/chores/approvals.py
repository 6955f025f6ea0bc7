"""Reads of the completions that wait for a parent, and of those that were decided."""

from collections.abc import Sequence

from sqlalchemy import ScalarSelect, func, select

from pennyglow.api.pagination import fetch_page
from pennyglow.chores.models import Completion
from pennyglow.chores.schemas import MAX_LISTED_COMPLETION_COUNT
from pennyglow.database import db
from pennyglow.families.models import Family


def list_pending_completions(family: Family) -> Sequence[Completion]:
    """Return the oldest pending completions. Later ones follow as these are decided."""
    statement = select(Completion).filter_by(family_id=family.id, decided_at=None)
    statement = statement.order_by(Completion.created_at, Completion.id)
    return db.session.scalars(statement.limit(MAX_LISTED_COMPLETION_COUNT)).all()


def build_pending_count(family: Family) -> ScalarSelect[int]:
    """The number of pending completions, as a subquery to select beside other counts."""
    statement = select(func.count()).select_from(Completion)
    return statement.filter_by(family_id=family.id, decided_at=None).scalar_subquery()


def count_pending_completions(family: Family) -> int:
    return db.session.execute(select(build_pending_count(family))).scalar_one()


def fetch_decision_page(family: Family, cursor: str | None) -> tuple[list[Completion], str | None]:
    statement = select(Completion).where(
        Completion.family_id == family.id, Completion.decided_at.is_not(None)
    )
    return fetch_page(statement, Completion.decided_at, Completion.id, cursor)
