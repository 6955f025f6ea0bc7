import pytest

from pennyglow.settings import Settings
from tests.factories.accounts import PASSWORD


@pytest.fixture
def tokens(anonymous_client, parent):
    body = {"email": parent.auth_subject, "password": PASSWORD, "deviceName": "Phone"}
    tokens = anonymous_client.post("/auth/sign-in", json=body).json
    anonymous_client.access_token = tokens["accessToken"]
    return tokens


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def sign_out(client, tokens):
    return client.post("/auth/sign-out", json={"token": tokens["refreshToken"]})


def test_access_token_expires_after_fifteen_minutes(anonymous_client, tokens, set_time):
    set_time("2027-01-11 12:16")

    assert anonymous_client.get("/session").status_code == 401


def test_refresh_token_survives_a_lost_response(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_refresh_token_ends_when_its_successor_is_used(anonymous_client, tokens):
    successor = refresh_tokens(anonymous_client, tokens).json
    refresh_tokens(anonymous_client, successor)

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert anonymous_client.get("/session").status_code == 401


def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_succeeds_after_the_access_token_expires(anonymous_client, tokens, set_time):
    set_time("2027-01-12 12:00")

    sign_out(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_during_a_refresh_revokes_the_successor(anonymous_client, tokens):
    successor = refresh_tokens(anonymous_client, tokens).json

    sign_out(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, successor).status_code == 401


def test_repeated_sign_out_succeeds(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert sign_out(anonymous_client, tokens).status_code == 204


def test_sign_out_keeps_the_other_devices_of_the_parent(anonymous_client, tokens, parent_client):
    sign_out(anonymous_client, tokens)

    assert parent_client.get("/session").status_code == 200


def test_refresh_is_rate_limited(anonymous_client, tokens, services, settings):
    services[Settings] = settings.model_copy(update={"token_rate_limit": "2/minute"})

    responses = [refresh_tokens(anonymous_client, tokens) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
