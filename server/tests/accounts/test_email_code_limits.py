import pytest

from pennyglow.accounts.email_codes import (
    MAX_WINDOW_REQUEST_COUNT,
    delete_expired_email_codes,
)
from tests.factories.accounts import PASSWORD
from tests.support import read_emailed_code

EMAIL = "new@example.com"


@pytest.fixture
def request_code(anonymous_client):
    return lambda email: anonymous_client.post("/auth/sign-up-code", json={"email": email})


@pytest.fixture
def submit_code(anonymous_client):
    body = {"email": EMAIL, "displayName": "Ada", "password": PASSWORD, "deviceName": "Phone"}
    return lambda code: anonymous_client.post("/auth/sign-up", json=body | {"code": code})


@pytest.fixture
def guess_code(request_code, submit_code, mailer):
    """Request a code and submit failure_count wrong ones. Returns the right one."""

    def guess_code(failure_count):
        request_code(EMAIL)
        code = read_emailed_code(mailer)
        for _ in range(failure_count):
            submit_code(f"{(int(code) + 1) % 1_000_000:06d}")
        return code

    return guess_code


def test_new_codes_allow_no_more_than_ten_failures(guess_code, submit_code):
    guess_code(4)
    guess_code(4)

    assert submit_code(guess_code(2)).json["code"] == "invalid_email_code"


def test_right_code_works_after_nine_failures(guess_code, submit_code):
    guess_code(5)

    assert submit_code(guess_code(4)).status_code == 201


def test_limit_outlasts_cleanup_of_expired_codes(guess_code, request_code, set_time):
    guess_code(5)
    guess_code(5)
    set_time("2027-01-11 14:30")
    delete_expired_email_codes()

    response = request_code(EMAIL)

    assert response.json["code"] == "email_code_limit_reached"
    assert response.json["details"] == {"count": 22}


def test_limit_ends_after_24_hours(guess_code, submit_code, set_time):
    guess_code(5)
    guess_code(5)
    set_time("2027-01-12 12:01")

    assert submit_code(guess_code(0)).status_code == 201


def test_request_limit_is_the_same_with_and_without_an_account(request_code, parent):
    known_statuses, unknown_statuses = (
        [request_code(email).status_code for _ in range(MAX_WINDOW_REQUEST_COUNT + 1)]
        for email in (parent.auth_subject, "nobody@example.com")
    )

    assert known_statuses == unknown_statuses == [204] * MAX_WINDOW_REQUEST_COUNT + [429]
