"""Parent Home's data, gathered from the features so that the screen needs one request."""

import uuid

from sqlalchemy import exists, select

from pennyglow.accounts.models import Device, Parent
from pennyglow.approvals.service import count_pending_approvals
from pennyglow.chores.agenda import count_chore_progress
from pennyglow.chores.models import Chore
from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.families.schemas import ChildProfile
from pennyglow.home.schemas import (
    ChildBalances,
    ChildOverview,
    ParentHomeResponse,
)
from pennyglow.payday.status import get_family_payday_status
from pennyglow.streaks.summaries import get_family_streaks
from pennyglow.wellbeing.alerts import summarize_open_alerts


def build_parent_home(family: Family, parent: Parent) -> ParentHomeResponse:
    streaks = get_family_streaks(family)
    progress_by_child_id = count_chore_progress(family)
    paired_child_ids = _list_paired_child_ids(family)
    return ParentHomeResponse(
        alerts=summarize_open_alerts(parent),
        approvals=count_pending_approvals(family),
        payday=get_family_payday_status(family),
        family_streak_length=streaks.family_length,
        has_chores=_has_created_chore(family),
        children=[
            ChildOverview(
                child=ChildProfile.model_validate(child),
                balances=ChildBalances.model_validate(child),
                streak=streaks.summaries_by_child_id[child.id],
                progress=progress_by_child_id[child.id],
                has_device=child.id in paired_child_ids,
            )
            for child in family.children
        ],
    )


def _list_paired_child_ids(family: Family) -> set[uuid.UUID]:
    statement = select(Child.id).join(Device).where(Child.family_id == family.id)
    return set(db.session.scalars(statement))


def _has_created_chore(family: Family) -> bool:
    return db.session.execute(select(exists().where(Chore.family_id == family.id))).scalar_one()
