from pennyglow.bank.models import Account, Goal, GoalIcon, GoalKind, TransactionType
from pennyglow.bank.service import list_active_goals, record_transaction
from tests.support import save_record


def create_transaction(
    child, amount=100, account=Account.EVERYDAY, transaction_type=TransactionType.GIFT
):
    return save_record(record_transaction(child, transaction_type, account, amount))


def create_goal(child, **overrides):
    defaults = {
        "name": "New bike",
        "icon": GoalIcon.BIKE,
        "kind": GoalKind.PERSONAL,
        "target": 6000,
        "position": len(list_active_goals(child)),
    }
    return save_record(Goal(child_id=child.id, **defaults | overrides))
