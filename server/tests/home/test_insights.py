from datetime import date

from pennyglow.bank.models import Account, TransactionType
from pennyglow.chores.models import CompletionState
from tests.factories.bank import create_transaction, post_entry
from tests.factories.chores import create_completion
from tests.support import record_statements


def list_weeks(client, child):
    return client.get(f"/children/{child.id}/insights").json["weeks"]


def test_approved_chores_count_in_the_week_they_were_done(parent_client, child):
    for day in (4, 10, 11):
        create_completion(child, date=date(2027, 1, day), state=CompletionState.APPROVED)
    create_completion(child, date=date(2027, 1, 11), state=CompletionState.PENDING)

    assert [week["choreCount"] for week in list_weeks(parent_client, child)] == [0] * 6 + [2, 1]


def test_week_totals_earned_saved_and_spent(parent_client, child):
    create_transaction(child, 900, Account.EVERYDAY, TransactionType.PAYDAY)
    create_transaction(child, 100, Account.SAVINGS, TransactionType.AUTOSAVE)
    post_entry(parent_client, child, "transfers", toAccount="savings", amount=200)
    post_entry(parent_client, child, "spends", account="savings", amount=50, note="Comic")

    week = list_weeks(parent_client, child)[-1]

    assert (week["earned"], week["saved"], week["spent"]) == (1000, 300, 50)


def test_week_with_a_net_withdrawal_saves_nothing(parent_client, child, set_time):
    create_transaction(child, 500, Account.SAVINGS)
    set_time("2027-01-18 09:00")

    post_entry(parent_client, child, "transfers", toAccount="everyday", amount=200)

    assert list_weeks(parent_client, child)[-1]["saved"] == 0


def test_insights_request_runs_four_statements(parent_client, child):
    path = f"/children/{child.id}/insights"

    with record_statements() as statements:
        parent_client.get(path)

    assert len(statements) == 4
