import pytest
from sqlalchemy import select

from pennyglow.api.pagination import CARD_PAGE_SIZE
from pennyglow.business.approvals import build_pending_counts, list_pending_approvals
from pennyglow.business.models import InvoiceState
from pennyglow.database import db
from tests.factories.business import (
    create_booking,
    create_business_card,
    create_invoice,
    create_reported_invoice,
)
from tests.factories.families import create_child, create_family
from tests.support import dump_database, record_statements


def create_pending_records(child):
    create_business_card(child)
    create_reported_invoice(child)
    create_booking(child)
    create_invoice(child)


def test_summary_separates_earned_from_unpaid(parent_client, child):
    create_invoice(child, total=600)
    create_invoice(child, state=InvoiceState.DRAFT)
    create_invoice(child, state=InvoiceState.VOID)
    parent_client.post(f"/invoices/{create_invoice(child, total=2200).id}/payment")

    business = parent_client.get(f"/children/{child.id}/business").json["business"]

    assert (business["earnedAmount"], business["unpaidAmount"]) == (2200, 600)


def test_booking_omits_void_invoice(child_client, child):
    create_invoice(child, state=InvoiceState.VOID)

    [booking] = child_client.get(f"/children/{child.id}/business").json["bookings"]

    assert booking["invoice"] is None


def test_bookings_continue_on_next_page(child_client, child):
    oldest_id, *_ = [str(create_booking(child).id) for _ in range(CARD_PAGE_SIZE + 1)]
    path = f"/children/{child.id}/business"

    cursor = child_client.get(path).json["nextCursor"]
    page = child_client.get(path, query_string={"cursor": cursor}).json

    assert [booking["id"] for booking in page["bookings"]] == [oldest_id]


@pytest.mark.parametrize(
    ("path_template", "expected_count"),
    [
        ("/children/{child_id}/business", 5),
        ("/children/{child_id}/invoices", 2),
        ("/invoices/{invoice_id}", 2),
    ],
)
def test_statement_count_is_fixed(child_client, child, path_template, expected_count):
    invoices = [create_invoice(child) for _ in range(3)]
    path = path_template.format(child_id=child.id, invoice_id=invoices[0].id)

    with record_statements() as statements:
        child_client.get(path)

    assert len(statements) == expected_count


def test_pending_approvals_of_family_are_listed_oldest_first(family, child):
    create_pending_records(child)
    create_pending_records(create_child(create_family()))

    kinds = [approval.kind for approval in list_pending_approvals(family)]

    assert kinds == ["card", "payment", "booking"]


def test_pending_approvals_of_family_are_counted_by_kind(family, child):
    create_pending_records(child)
    create_pending_records(create_child(create_family()))

    counts = db.session.execute(select(*build_pending_counts(family).values())).one()

    assert tuple(counts) == (1, 1, 1)


def test_deleting_child_removes_business_rows(child):
    create_pending_records(child)

    db.session.delete(child)

    rows = dump_database()
    assert [rows[name] for name in ("business", "business_card", "booking", "invoice")] == [[]] * 4
