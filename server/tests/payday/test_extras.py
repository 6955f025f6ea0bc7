import pytest

from pennyglow.bank.models import Account
from tests.factories.bank import create_transaction, get_bank
from tests.factories.payday import run_payday, set_payday_extras, set_tokens


def test_allowance_allows_a_run_without_tokens(parent_client, child):
    set_payday_extras(parent_client, child, allowance=500)

    run_payday(parent_client)

    assert (child.savings, child.everyday, child.lifetime_earned) == (50, 450, 500)


def test_interest_allows_a_run_without_tokens(parent_client, child):
    create_transaction(child, 1000, Account.SAVINGS)
    set_payday_extras(parent_client, child, interest_basis_points=250)

    run_payday(parent_client)

    assert (child.savings, child.everyday, child.lifetime_earned) == (1025, 0, 1025)


def test_interest_ignores_the_same_runs_auto_save(parent_client, child):
    set_payday_extras(parent_client, child, interest_basis_points=1000)
    set_tokens(child, 100)

    assert run_payday(parent_client).json["lines"][0]["interest"] == 0


def test_allowance_and_interest_are_separate_ledger_lines(parent_client, child):
    create_transaction(child, 1000, Account.SAVINGS)
    set_payday_extras(parent_client, child, allowance=500, interest_basis_points=100)
    set_tokens(child, 100)

    run_payday(parent_client)

    assert {item["type"]: item["amount"] for item in get_bank(parent_client, child)["items"]} == {
        "payday": 900,
        "allowance": 450,
        "autosave": 150,
        "interest": 10,
        "gift": 1000,
    }


def test_disabled_extras_pay_nothing(parent_client, child):
    set_payday_extras(parent_client, child, allowance=500, interest_basis_points=100)

    set_payday_extras(parent_client, child)

    assert run_payday(parent_client).json["code"] == "nothing_to_pay"


def test_updated_extras_are_returned(parent_client, child):
    set_payday_extras(parent_client, child, allowance=500)
    set_payday_extras(parent_client, child, allowance=300, interest_basis_points=50)

    response = parent_client.get(f"/children/{child.id}/payday-extras")

    assert response.json == {"allowance": 300, "interestBasisPoints": 50, "savings": 0}


@pytest.mark.parametrize("fields", [{"allowance": -1}, {"interest_basis_points": 1001}])
def test_extras_outside_their_range_are_rejected(fields, parent_client, child):
    assert set_payday_extras(parent_client, child, **fields).status_code == 422
