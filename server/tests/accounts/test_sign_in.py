from pennyglow.settings import Settings
from tests.factories.accounts import PASSWORD, create_parent


def sign_in(client, email, password=PASSWORD, **options):
    body = {"email": email, "password": password, "deviceName": "Phone"}
    return client.post("/auth/sign-in", json=body, **options)


def test_email_ignores_case_and_surrounding_spaces(anonymous_client, family):
    create_parent(family, auth_subject="ada@example.com")

    assert sign_in(anonymous_client, "  Ada@Example.COM ").status_code == 200


def test_wrong_password_and_unknown_address_get_the_same_response(anonymous_client, parent):
    wrong_password_response = sign_in(anonymous_client, parent.auth_subject, "wrong password")
    unknown_address_response = sign_in(anonymous_client, "nobody@example.com")

    assert wrong_password_response.json["code"] == "invalid_credentials"
    assert wrong_password_response.json == unknown_address_response.json


def test_sign_in_is_rate_limited(anonymous_client, services, settings):
    services[Settings] = settings.model_copy(update={"authentication_rate_limit": "2/minute"})

    responses = [sign_in(anonymous_client, "nobody@example.com") for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


def test_wrong_password_does_not_verify(parent_client):
    response = parent_client.post("/auth/verify-password", json={"password": "wrong password"})

    assert response.json["code"] == "invalid_password"
