import re

import pytest

from pennyglow.database import db
from tests.factories.accounts import PASSWORD, create_coparent, create_parent
from tests.factories.families import create_family
from tests.support import ApiClient, read_emailed_code, record_statements, run_due_jobs

EMAIL = "ben@example.com"


def invite_coparent(client, email=EMAIL):
    return client.post("/invitations", json={"email": email})


def accept_invitation(code, email=EMAIL):
    body = {"displayName": "Ben", "password": PASSWORD, "deviceName": "Phone"}
    return ApiClient().post("/auth/accept-invitation", json=body | {"email": email, "code": code})


def remove_coparent(client, coparent, password=PASSWORD):
    return client.post(f"/coparents/{coparent.id}/removal", json={"password": password})


@pytest.fixture
def code(parent_client, mailer):
    invite_coparent(parent_client)
    return read_emailed_code(mailer)


def test_accepted_invitation_becomes_a_coparent(code, parent_client):
    accept_invitation(code, " Ben@Example.com ")

    listing = parent_client.get("/parents").json
    assert [parent["role"] for parent in listing["parents"]] == ["owner", "coparent"]
    assert listing["invitations"] == []


def test_invitation_works_once(code):
    assert [accept_invitation(code).status_code for _ in range(2)] == [201, 400]


def test_invitation_is_bound_to_its_address(code):
    assert accept_invitation(code, "eve@example.com").status_code == 400


@pytest.mark.parametrize(
    ("time", "expected_status"), [("2027-01-18 11:59", 201), ("2027-01-18 12:01", 400)]
)
def test_invitation_lasts_seven_days(code, set_time, time, expected_status):
    set_time(time)

    assert accept_invitation(code).status_code == expected_status


def test_cancelled_invitation_is_refused(code, parent_client):
    [invitation] = parent_client.get("/parents").json["invitations"]
    parent_client.delete(f"/invitations/{invitation['id']}")

    assert accept_invitation(code).json["code"] == "invalid_email_code"


def test_repeated_invitation_is_listed_once(code, parent_client):
    invite_coparent(parent_client)

    assert len(parent_client.get("/parents").json["invitations"]) == 1


def test_parent_of_another_family_looks_like_any_invitee(parent_client):
    create_parent(create_family(), auth_subject=EMAIL)

    response = invite_coparent(parent_client)
    run_due_jobs()

    assert response.status_code == 204
    assert parent_client.get("/parents").json["invitations"][0]["email"] == EMAIL


def test_parent_of_another_family_gets_no_code(parent_client, mailer):
    create_parent(create_family(), auth_subject=EMAIL)

    invite_coparent(parent_client)
    run_due_jobs()

    assert not re.search(r"\d{6}", mailer.messages[-1]["body"])


def test_account_without_a_family_can_join(code):
    account_id = str(create_parent(None, auth_subject=EMAIL).id)

    parent = accept_invitation(code).json["parent"]

    assert (parent["id"], parent["role"]) == (account_id, "coparent")


def test_owner_of_a_newer_family_cannot_join(code):
    create_parent(create_family(), auth_subject=EMAIL)

    assert accept_invitation(code).status_code == 400


def test_sign_up_code_is_refused_after_joining(code, anonymous_client, mailer):
    anonymous_client.post("/auth/sign-up-code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": read_emailed_code(mailer), "password": PASSWORD}
    accept_invitation(code)

    response = anonymous_client.post(
        "/auth/sign-up", json=body | {"displayName": "Ben", "deviceName": "Phone"}
    )

    assert response.json["code"] == "invalid_email_code"


def test_own_parent_cannot_be_invited(parent, parent_client):
    assert invite_coparent(parent_client, parent.auth_subject).json["code"] == "already_in_family"


def test_invitations_count_towards_the_limit(child, parent_client):
    create_coparent(child)

    responses = [invite_coparent(parent_client, f"{name}@example.com") for name in "abc"]

    assert [response.status_code for response in responses] == [204, 204, 409]


def test_removed_coparent_is_signed_out(child, parent_client):
    coparent = create_coparent(child)
    coparent_client = ApiClient(coparent)

    remove_coparent(parent_client, coparent)

    assert coparent_client.get("/session").status_code == 401


def test_removal_needs_the_password(child, parent_client):
    response = remove_coparent(parent_client, create_coparent(child), "not the password")

    assert response.json["code"] == "invalid_password"


def test_owner_cannot_be_removed(parent, parent_client):
    assert remove_coparent(parent_client, parent).status_code == 404


def test_coparent_deletes_own_account(child, parent_client):
    ApiClient(create_coparent(child)).post("/account/deletion", json={"password": PASSWORD})

    assert len(parent_client.get("/parents").json["parents"]) == 1


def test_no_foreign_key_blocks_removing_a_parent():
    keys = [key for table in db.metadata.sorted_tables for key in table.foreign_keys]

    assert {key.ondelete for key in keys if key.column.table.name == "parent"} == {
        "CASCADE",
        "SET NULL",
    }


def test_parent_list_takes_three_statements(code, parent_client):
    with record_statements() as statements:
        parent_client.get("/parents")

    assert len(statements) == 3
