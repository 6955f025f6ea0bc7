"""Invariants of the ledger after every step of a random sequence of requests."""

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from pennyglow.bank.models import EARNING_TYPES, Account, Transaction
from pennyglow.database import db
from tests.factories.accounts import create_parent
from tests.factories.bank import post_entry
from tests.factories.families import create_child, create_family
from tests.factories.payday import run_payday, set_payday_extras, set_tokens
from tests.support import ApiClient

OPERATION_SEQUENCES = st.lists(
    st.tuples(
        st.sampled_from(["gifts", "spends", "transfers", "adjustments", "payday"]),
        st.sampled_from(Account),
        st.integers(-500, 500).filter(bool),
    ),
    min_size=4,
    max_size=12,
)

property_settings = settings(max_examples=12)


def send_operation(client, child, name, account, amount):
    if name == "payday":
        set_tokens(child, abs(amount))
        set_payday_extras(client, child, max(amount, 0), interest_basis_points=abs(amount))
        return run_payday(client)
    fields = {"account": account, "toAccount": account, "note": "Comic", "sender": "Gran"}
    signed_amount = amount if name == "adjustments" else abs(amount)
    return post_entry(client, child, name, amount=signed_amount, **fields)


def iterate_child_states(operations, set_time):
    """Yield a new family's child after each operation. Each happens in a Payday week of its own."""
    family = create_family()
    child = create_child(family)
    client = ApiClient(create_parent(family))
    for month, operation in enumerate(operations, start=1):
        set_time(f"2027-{month:02}-15 12:00")
        response = send_operation(client, child, *operation)
        assert response.status_code == 201 or response.json["code"] == "insufficient_balance"
        yield child


def sum_transactions(child, condition):
    statement = select(Transaction.amount).where(Transaction.child_id == child.id, condition)
    return sum(db.session.scalars(statement))


@property_settings
@given(operations=OPERATION_SEQUENCES)
def test_balances_equal_the_sum_of_their_transactions(operations, set_time):
    for child in iterate_child_states(operations, set_time):
        assert child.everyday == sum_transactions(child, Transaction.account == Account.EVERYDAY)
        assert child.savings == sum_transactions(child, Transaction.account == Account.SAVINGS)
        assert child.lifetime_earned == sum_transactions(child, Transaction.type.in_(EARNING_TYPES))


@property_settings
@given(operations=OPERATION_SEQUENCES)
def test_balances_never_go_negative(operations, set_time):
    for child in iterate_child_states(operations, set_time):
        assert min(child.everyday, child.savings) >= 0


@property_settings
@given(operations=OPERATION_SEQUENCES)
def test_lifetime_earned_never_falls(operations, set_time):
    totals = [child.lifetime_earned for child in iterate_child_states(operations, set_time)]

    assert totals == sorted(totals)
