import pytest

from tests.factories.accounts import PASSWORD, create_parent
from tests.support import read_emailed_code, run_due_jobs

EMAIL = "ada@example.com"


@pytest.fixture
def code(anonymous_client, mailer):
    anonymous_client.post("/auth/sign-up-code", json={"email": EMAIL})
    return read_emailed_code(mailer)


def sign_up(client, code, **overrides):
    body = {"email": EMAIL, "code": code, "password": PASSWORD, "displayName": "Ada"}
    return client.post("/auth/sign-up", json=body | {"deviceName": "Phone"} | overrides)


def change_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_new_parent_has_no_family(anonymous_client, code):
    anonymous_client.access_token = sign_up(anonymous_client, code).json["accessToken"]

    assert anonymous_client.get("/session").json["family"] is None


@pytest.mark.parametrize("separator", [" ", "-", " – "])
def test_code_accepts_separators(anonymous_client, code, separator):
    assert sign_up(anonymous_client, code[:3] + separator + code[3:]).status_code == 201


def test_code_is_single_use(anonymous_client, code):
    sign_up(anonymous_client, code)

    assert sign_up(anonymous_client, code).json["code"] == "invalid_email_code"


def test_code_expires(anonymous_client, code, set_time):
    set_time("2027-01-11 12:31")

    assert sign_up(anonymous_client, code).json["code"] == "invalid_email_code"


def test_five_wrong_codes_void_the_code(anonymous_client, code):
    for _ in range(5):
        sign_up(anonymous_client, change_code(code))

    assert sign_up(anonymous_client, code).json["code"] == "invalid_email_code"


def test_short_password_is_a_field_error(anonymous_client, code):
    assert list(sign_up(anonymous_client, code, password="short").json["fields"]) == ["password"]


def test_password_longer_than_bcrypt_limit_is_accepted(anonymous_client, code):
    assert sign_up(anonymous_client, code, password="é" * 100).status_code == 201


def test_existing_address_is_revealed_only_by_email(anonymous_client, family, mailer):
    create_parent(family, auth_subject=EMAIL)

    response = anonymous_client.post("/auth/sign-up-code", json={"email": EMAIL})
    run_due_jobs()

    assert response.status_code == 204
    assert mailer.messages[0]["subject"] == "You already have a Pennyglow account"
