from sqlalchemy import select

from pennyglow.bank.models import Account, Goal, GoalIcon, GoalKind, TransactionType
from pennyglow.bank.service import list_active_goals, record_transaction
from pennyglow.celebrations.models import Celebration
from pennyglow.database import db
from tests.support import create_id, save_record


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


def post_entry(client, child, resource, **fields):
    return client.post(f"/children/{child.id}/{resource}", json={"id": create_id()} | fields)


def get_bank(client, child, **query):
    return client.get(f"/children/{child.id}/bank", query_string=query).json


def list_celebration_kinds(child):
    return list(db.session.scalars(select(Celebration.kind).filter_by(child_id=child.id)))
