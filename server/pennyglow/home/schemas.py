from datetime import date

from pennyglow.api.schemas import Schema
from pennyglow.approvals.schemas import ApprovalCounts
from pennyglow.chores.schemas import ChoreAgenda, ChoreProgress
from pennyglow.families.schemas import ChildProfile
from pennyglow.payday.schemas import ChildPaydayStatus, FamilyPaydayStatus
from pennyglow.streaks.schemas import StreakSummary
from pennyglow.wellbeing.schemas import OpenAlerts


class ChildBalances(Schema):
    tokens: int
    everyday: int
    savings: int


class ChildHomeResponse(Schema):
    balances: ChildBalances
    streak: StreakSummary
    payday: ChildPaydayStatus
    agenda: ChoreAgenda


class ChildOverview(Schema):
    child: ChildProfile
    balances: ChildBalances
    streak: StreakSummary
    progress: ChoreProgress
    has_device: bool


class ParentHomeResponse(Schema):
    alerts: OpenAlerts
    approvals: ApprovalCounts
    payday: FamilyPaydayStatus
    family_streak_length: int
    has_chores: bool
    children: list[ChildOverview]


class InsightsWeek(Schema):
    week_start: date
    chore_count: int
    earned: int
    saved: int
    spent: int


class InsightsResponse(Schema):
    weeks: list[InsightsWeek]
