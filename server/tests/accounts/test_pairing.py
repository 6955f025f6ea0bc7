import pytest

from tests.factories.families import PIN
from tests.support import run_concurrently

WRONG_PIN = "0000"


@pytest.fixture
def code(parent_client, child):
    return parent_client.post("/pair/code", json={"childId": child.id}).json["code"]


@pytest.fixture
def device_secret(anonymous_client, code):
    return claim_code(anonymous_client, code).json["deviceSecret"]


def claim_code(client, code, pin=PIN):
    return client.post("/pair/claim", json={"code": code, "pin": pin})


def unlock_profile(client, device_secret, pin=PIN):
    return client.post("/pair/unlock", json={"deviceSecret": device_secret, "pin": pin})


def test_claim_returns_the_child_of_the_code(anonymous_client, code, child):
    assert claim_code(anonymous_client, code).json["child"]["id"] == str(child.id)


def test_simultaneous_claims_pair_one_device(anonymous_client, code):
    responses = run_concurrently(*[lambda: claim_code(anonymous_client, code)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 400, 400]


def test_code_expires_after_ten_minutes(anonymous_client, code, set_time):
    set_time("2027-01-11 12:11")

    assert claim_code(anonymous_client, code).json["code"] == "invalid_pairing"


def test_wrong_code_and_wrong_pin_get_the_same_response(anonymous_client, code):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"

    wrong_pin_response = claim_code(anonymous_client, code, WRONG_PIN)

    assert claim_code(anonymous_client, wrong_code).json == wrong_pin_response.json


def test_five_wrong_pins_void_the_code(anonymous_client, code):
    for _ in range(5):
        claim_code(anonymous_client, code, WRONG_PIN)

    assert claim_code(anonymous_client, code).json["code"] == "invalid_pairing"


def test_five_wrong_pins_lock_the_profile(anonymous_client, device_secret):
    for _ in range(5):
        unlock_profile(anonymous_client, device_secret, WRONG_PIN)

    response = unlock_profile(anonymous_client, device_secret)

    assert (response.json["code"], response.json["details"]) == ("profile_locked", {"minutes": 15})


def test_lockout_ends_after_fifteen_minutes(anonymous_client, device_secret, set_time):
    for _ in range(5):
        unlock_profile(anonymous_client, device_secret, WRONG_PIN)
    set_time("2027-01-11 12:16")

    assert unlock_profile(anonymous_client, device_secret).status_code == 200


def test_refresh_reports_a_removed_device(anonymous_client):
    body = {"refreshToken": "revoked", "deviceSecret": "removed"}

    assert anonymous_client.post("/auth/refresh", json=body).json["code"] == "device_removed"


def test_sign_out_with_the_device_secret_removes_the_device(anonymous_client, device_secret):
    anonymous_client.post("/auth/sign-out", json={"token": device_secret})

    assert unlock_profile(anonymous_client, device_secret).json["code"] == "device_removed"
