import pytest

from tests.factories.accounts import create_parent
from tests.support import ApiClient, create_id, dump_database, run_concurrently

SETTINGS = {
    "name": "The Okafors",
    "timeZone": "Europe/London",
    "country": "GB",
    "currency": "GBP",
    "paydayWeekday": 4,
    "autoSavePercent": 10,
    "rateTokenCount": 10,
    "rateAmount": 100,
}


@pytest.fixture
def client():
    return ApiClient(create_parent(None))


def set_up_family(client, birth_year=2018, **settings):
    child = {
        "id": create_id(),
        "name": "Maya",
        "birthYear": birth_year,
        "avatar": "fox",
        "pin": "4821",
    }
    return client.post("/family", json={"settings": SETTINGS | settings, "children": [child]})


def test_family_starts_with_a_seven_day_trial(client):
    assert set_up_family(client).json["trialEndsAt"].startswith("2027-01-18T12:00")


def test_simultaneous_setups_create_one_family(client):
    responses = run_concurrently(*[lambda: set_up_family(client)] * 3)

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("birth_year", "expected_status"), [(2010, 422), (2011, 201), (2020, 201), (2021, 422)]
)
def test_birth_year_range_follows_the_current_year(client, birth_year, expected_status):
    assert set_up_family(client, birth_year).status_code == expected_status


def test_refused_child_leaves_no_family(client):
    set_up_family(client, birth_year=2025)

    assert dump_database()["family"] == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("timeZone", "Mars/Olympus"),
        ("currency", "ZZQ"),
        ("autoSavePercent", 51),
        ("name", " "),
        ("name", "a\x00"),
    ],
)
def test_invalid_setting_is_a_field_error(client, field_name, value):
    response = set_up_family(client, **{field_name: value})

    assert list(response.json["fields"]) == [f"settings.{field_name}"]


@pytest.mark.parametrize(("currency", "expected_decimals"), [("JPY", 0), ("GBP", 2), ("KWD", 3)])
def test_currency_determines_the_decimals(client, currency, expected_decimals):
    assert set_up_family(client, currency=currency).json["currencyDecimals"] == expected_decimals
