"""Walks every route in openapi.json as a lapsed family."""

import pytest

from pennyglow.accounts.models import ParentRole
from tests.factories.accounts import create_parent
from tests.factories.families import lapse_family
from tests.operations import OPERATIONS, RequestBuilder
from tests.support import ApiClient, dump_database

ALLOWED_WRITES = {
    # Signing a person or device in, out or up for pushes.
    "POST /auth/accept-invitation",
    "POST /auth/password-reset",
    "POST /auth/password-reset-code",
    "POST /auth/refresh",
    "POST /auth/sign-in",
    "POST /auth/sign-out",
    "POST /auth/sign-up",
    "POST /auth/sign-up-code",
    "POST /auth/verify-password",
    "PUT /account/password",
    "PUT /children/{child_id}/pin",
    "POST /consent",
    "POST /consent/code",
    "POST /pair/claim",
    "POST /pair/code",
    "POST /pair/unlock",
    "DELETE /devices/{device_id}",
    "PUT /push-token",
    # Safety.
    "POST /talk-requests",
    "POST /alerts/{alert_id}/handle",
    "PUT /compass/replies/{compass_reply_id}/report",
    # Marking as seen.
    "POST /celebrations/seen",
    "POST /exports/seen",
    # Export, deletion and withdrawal.
    "POST /children/{child_id}/export",
    "POST /children/{child_id}/deletion",
    "POST /family/deletion",
    "POST /account/deletion",
    "DELETE /memories/{memory_id}",
    "DELETE /consent",
    "POST /coparents/{coparent_id}/removal",
    "DELETE /invitations/{invitation_id}",
    # Purchase.
    "POST /subscription/purchases",
    # The photo of an item that is dated before the lapse.
    "POST /media",
}
DATED_WRITES = {"POST /completions", "POST /memories"}  # Allowed if dated before the lapse.

WRITES = [operation for operation in OPERATIONS if operation.method != "GET"]


def list_cases(operations):
    return [
        (operation, role)
        for operation in operations
        for role in ("owner", "coparent", "child")
        if role in operation.roles
    ]


def create_client(role, child):
    return ApiClient(
        child if role == "child" else create_parent(child.family, role=ParentRole(role))
    )


def test_only_the_listed_routes_declare_an_exemption():
    exempt_routes = {str(write) for write in WRITES if write.definition["x-allowed-when-lapsed"]}

    assert exempt_routes == ALLOWED_WRITES | DATED_WRITES


@pytest.mark.parametrize(
    ("operation", "role"),
    list_cases(write for write in WRITES if str(write) not in ALLOWED_WRITES | DATED_WRITES),
    ids=str,
)
def test_unlisted_write_is_refused_and_changes_nothing(operation, role, family, child):
    request, client = RequestBuilder(operation, child), create_client(role, child)
    lapse_family(family)
    original_rows = dump_database()

    response = request.send_request(client)

    assert (response.status_code, response.json["code"]) == (402, "subscription_lapsed")
    assert dump_database() == original_rows


@pytest.mark.parametrize(
    ("operation", "role"),
    list_cases(op for op in OPERATIONS if op.method == "GET" or str(op) in ALLOWED_WRITES),
    ids=str,
)
def test_read_or_listed_write_is_not_refused_as_lapsed(operation, role, family, child):
    request, client = RequestBuilder(operation, child), create_client(role, child)
    lapse_family(family)

    status_code = request.send_request(client).status_code

    assert status_code != 402
    assert status_code < 500


@pytest.mark.parametrize("operation", [op for op in WRITES if str(op) in DATED_WRITES], ids=str)
@pytest.mark.parametrize(("date", "is_accepted"), [("2027-01-11", True), ("2027-01-13", False)])
def test_queued_item_syncs_only_if_dated_before_the_lapse(
    operation, date, is_accepted, family, child, child_client, set_time
):
    request = RequestBuilder(operation, child)
    request.options["json"] |= {"date": date, "text": "I scored a goal"}
    set_time("2027-01-12 12:00")
    lapse_family(family)
    set_time("2027-01-13 12:00")

    assert request.send_request(child_client).status_code == (201 if is_accepted else 402)
