from pennyglow.api.pagination import PAGE_SIZE
from pennyglow.bank.models import Account, TransactionType
from tests.factories.bank import create_goal, create_transaction, get_bank, post_entry
from tests.support import record_statements


def list_savings_balances(client, child):
    return [point["balance"] for point in get_bank(client, child)["summary"]["savingsHistory"]]


def test_history_pages_hold_every_transaction_newest_first(child_client, child):
    for amount in range(1, PAGE_SIZE + 3):
        create_transaction(child, amount)

    first_page = get_bank(child_client, child)
    second_page = get_bank(child_client, child, cursor=first_page["nextCursor"])

    amounts = [item["amount"] for item in first_page["items"] + second_page["items"]]
    assert amounts == list(range(PAGE_SIZE + 2, 0, -1))
    assert second_page["nextCursor"] is None


def test_transfer_appears_once_in_the_history(child_client, child):
    create_transaction(child, 500)

    post_entry(child_client, child, "transfers", toAccount="savings", amount=200)

    items = get_bank(child_client, child)["items"]
    assert [(item["type"], item["account"]) for item in items] == [
        ("transfer", "savings"),
        ("gift", "everyday"),
    ]


def test_savings_history_holds_each_weeks_closing_balance(child_client, child, set_time):
    create_transaction(child, 500, Account.SAVINGS)
    set_time("2027-01-26 12:00")
    create_transaction(child, -200, Account.SAVINGS, TransactionType.SPEND)

    assert list_savings_balances(child_client, child) == [0] * 9 + [500, 500, 300]


def test_savings_history_includes_money_from_before_its_first_week(child_client, child, set_time):
    create_transaction(child, 500, Account.SAVINGS)

    set_time("2028-01-11 12:00")

    assert list_savings_balances(child_client, child) == [500] * 12


def test_weeks_follow_the_familys_time_zone(child_client, family, child, set_time):
    family.time_zone = "America/New_York"
    set_time("2027-01-17 23:30", family.time_zone)
    create_transaction(child, 500, Account.SAVINGS)
    set_time("2027-01-18 00:30", family.time_zone)
    create_transaction(child, 100, Account.SAVINGS)

    assert list_savings_balances(child_client, child)[-2:] == [500, 600]


def test_bank_request_runs_four_statements(child_client, child):
    for _ in range(3):
        create_goal(child)
        create_transaction(child, 100, Account.SAVINGS)
    path = f"/children/{child.id}/bank"

    with record_statements() as statements:
        child_client.get(path)

    assert len(statements) == 4
