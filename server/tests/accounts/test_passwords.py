import pytest

from tests.factories.accounts import PASSWORD, read_reset_code
from tests.support import ApiClient, read_emailed_code, run_due_jobs

NEW_PASSWORD = "a brand new password"
WRONG_CODE = "0000 0000 0000"


def sign_in(parent, password):
    body = {"email": parent.auth_subject, "password": password, "deviceName": "Phone"}
    return ApiClient().post("/auth/sign-in", json=body)


def request_reset_code(email):
    return ApiClient().post("/auth/password-reset-code", json={"email": email})


def reset_password(email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD, "deviceName": "Phone"}
    return ApiClient().post("/auth/password-reset", json=body)


def change_password(client, password=PASSWORD):
    return client.put("/account/password", json={"password": password, "newPassword": NEW_PASSWORD})


@pytest.fixture
def code(parent, mailer):
    request_reset_code(parent.auth_subject)
    return read_reset_code(mailer)


def test_reset_replaces_password(parent, code):
    reset_password(parent.auth_subject, code)

    assert sign_in(parent, PASSWORD).status_code == 400
    assert sign_in(parent, NEW_PASSWORD).status_code == 200


def test_reset_signs_out_the_parent_but_not_the_child(parent, code, parent_client, child_client):
    reset_password(parent.auth_subject, code)

    assert parent_client.get("/session").status_code == 401
    assert child_client.get("/session").status_code == 200


def test_reset_code_works_once(parent, code):
    statuses = [reset_password(parent.auth_subject, code).status_code for _ in range(2)]

    assert statuses == [200, 400]


def test_reset_code_expires_after_30_minutes(parent, code, set_time):
    set_time("2027-01-11 12:31")

    assert reset_password(parent.auth_subject, code).json["code"] == "invalid_email_code"


def test_expired_reset_code_is_replaced(parent, code, mailer, set_time):
    set_time("2027-01-11 12:31")

    request_reset_code(parent.auth_subject)

    assert read_reset_code(mailer) != code


def test_wrong_codes_from_a_stranger_do_not_block_a_reset(parent, code):
    for _ in range(20):
        reset_password(parent.auth_subject, WRONG_CODE)

    assert reset_password(parent.auth_subject, code).status_code == 200


def test_requests_from_a_stranger_do_not_block_a_reset(parent, code):
    for _ in range(20):
        request_reset_code(parent.auth_subject)

    assert reset_password(parent.auth_subject, code).status_code == 200


def test_reset_code_is_mailed_at_most_three_times(parent, mailer):
    for _ in range(5):
        request_reset_code(parent.auth_subject)
    run_due_jobs()

    assert len(mailer.messages) == 3


def test_reset_code_stays_out_of_a_notification_preview(code, mailer):
    message = mailer.messages[-1]

    assert code[:4] not in message["subject"] + message["body"][:250]


def test_consent_code_does_not_reset_password(parent, parent_client, mailer):
    parent_client.post("/consent/code")

    assert reset_password(parent.auth_subject, read_emailed_code(mailer)).status_code == 422


def test_unknown_address_gets_no_email(mailer):
    request_reset_code("nobody@example.com")
    run_due_jobs()

    assert mailer.messages == []


def test_responses_do_not_reveal_an_account(parent):
    known_responses, unknown_responses = (
        [
            (response.status_code, response.data)
            for response in (request_reset_code(email), reset_password(email, WRONG_CODE))
        ]
        for email in (parent.auth_subject, "nobody@example.com")
    )

    assert known_responses == unknown_responses


def test_change_needs_current_password(parent_client):
    assert change_password(parent_client, "not the password").json["code"] == "invalid_password"


def test_change_replaces_password(parent, parent_client):
    change_password(parent_client)

    assert sign_in(parent, NEW_PASSWORD).status_code == 200


def test_change_signs_out_only_other_devices(parent, parent_client):
    other_client = ApiClient(parent)

    change_password(parent_client)

    assert other_client.get("/session").status_code == 401
    assert parent_client.get("/session").status_code == 200


def test_change_is_announced_by_email(parent_client, mailer):
    change_password(parent_client)
    run_due_jobs()

    assert mailer.messages[-1]["subject"] == "Your Pennyglow password has changed"
