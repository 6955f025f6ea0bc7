import uuid
from datetime import timedelta

import pytest

from pennyglow.compass.service import record_agreement
from pennyglow.database import db
from pennyglow.jobs.outbox import enqueue_job
from pennyglow.privacy.models import DataExport
from pennyglow.wellbeing.delivery import send_alert_email
from tests.factories.accounts import create_device
from tests.factories.bank import create_goal, create_transaction
from tests.factories.business import create_invoice
from tests.factories.celebrations import create_celebration
from tests.factories.chores import create_chore, create_completion
from tests.factories.compass import create_compass_message
from tests.factories.families import create_child
from tests.factories.memories import create_memory
from tests.factories.payday import run_payday, set_payday_extras, set_tokens
from tests.factories.streaks import create_streak, create_streak_pause
from tests.factories.wellbeing import create_alert, create_snapshot
from tests.support import create_id, save_record

FACTORIES = [
    create_device,
    create_goal,
    create_transaction,
    create_invoice,
    create_celebration,
    create_compass_message,
    create_memory,
    create_streak_pause,
    create_alert,
    create_snapshot,
    record_agreement,
]


@pytest.fixture
def sibling(family):
    return create_child(family, name="Theo")


@pytest.fixture
def full_history(child, sibling, parent, parent_client):
    """Gives both children a row in every table that can refer to a child."""
    chore = create_chore(child, sibling)
    for member in (child, sibling):
        for create_record in FACTORIES:
            create_record(member)
        create_completion(member, chore, decided_by=parent.id)
        create_streak(member, 3)
        save_record(DataExport(child_id=member.id, parent_id=parent.id))
        enqueue_job(
            send_alert_email, uuid.uuid4(), parent.id, delay=timedelta(days=1), child_id=member.id
        )
        set_tokens(member, 50)
        set_payday_extras(parent_client, member, allowance=100)
        parent_client.post("/pair/code", json={"childId": str(member.id)})
        bonus = {"id": create_id(), "tokens": 5, "note": "Kind to the cat"}
        parent_client.post(f"/children/{member.id}/bonuses", json=bonus)
    run_payday(parent_client)


@pytest.fixture
def child_table_names():
    """The tables from which a chain of foreign keys leads to the child table."""
    names = {"child"}
    for table in db.metadata.sorted_tables:
        if any(key.column.table.name in names for key in table.foreign_keys):
            names.add(table.name)
    return names
