import pytest

from pennyglow.accounts.password_attempts import MAX_ATTEMPT_COUNT
from tests.factories.accounts import PASSWORD, read_reset_code
from tests.support import ApiClient


def sign_in(email, password=PASSWORD):
    body = {"email": email, "password": password, "deviceName": "Phone"}
    return ApiClient().post("/auth/sign-in", json=body)


def fail_sign_in(email, failure_count=MAX_ATTEMPT_COUNT):
    for _ in range(failure_count):
        sign_in(email, "wrong password")


def verify_password(client, password=PASSWORD):
    return client.post("/auth/verify-password", json={"password": password})


@pytest.fixture
def locked_client(parent_client):
    for _ in range(MAX_ATTEMPT_COUNT):
        verify_password(parent_client, "wrong password")
    return parent_client


def test_ten_failures_refuse_the_right_password(parent):
    fail_sign_in(parent.auth_subject)

    response = sign_in(parent.auth_subject)

    assert response.json["code"] == "password_attempt_limit_reached"
    assert response.json["details"] == {"minutes": 30}


def test_limit_does_not_reveal_an_account(parent):
    fail_sign_in(parent.auth_subject)
    fail_sign_in("nobody@example.com")

    assert sign_in(parent.auth_subject).json["code"] == sign_in("nobody@example.com").json["code"]


def test_limit_ends_after_30_minutes(parent, set_time):
    fail_sign_in(parent.auth_subject)
    set_time("2027-01-11 12:31")

    assert sign_in(parent.auth_subject).status_code == 200


def test_success_restarts_the_count(parent):
    fail_sign_in(parent.auth_subject, MAX_ATTEMPT_COUNT - 1)
    sign_in(parent.auth_subject)
    fail_sign_in(parent.auth_subject, MAX_ATTEMPT_COUNT - 1)

    assert sign_in(parent.auth_subject).status_code == 200


def test_password_reset_ends_the_limit(parent, anonymous_client, mailer):
    fail_sign_in(parent.auth_subject)
    anonymous_client.post("/auth/password-reset-code", json={"email": parent.auth_subject})
    body = {"email": parent.auth_subject, "password": PASSWORD, "deviceName": "Phone"}

    anonymous_client.post("/auth/password-reset", json=body | {"code": read_reset_code(mailer)})

    assert sign_in(parent.auth_subject).status_code == 200


def test_sign_in_failures_do_not_lock_a_signed_in_device(parent, parent_client):
    fail_sign_in(parent.auth_subject)

    assert verify_password(parent_client).status_code == 204


def test_failures_on_a_device_count_across_routes(locked_client):
    response = locked_client.post("/family/deletion", json={"password": PASSWORD})

    assert response.json["code"] == "password_attempt_limit_reached"


def test_failures_on_a_device_do_not_lock_another(locked_client, parent):
    assert verify_password(ApiClient(parent)).status_code == 204
