from tests.factories.families import create_child

SETTINGS = {
    "name": "The Parks",
    "timeZone": "America/New_York",
    "country": "US",
    "currency": "USD",
    "paydayWeekday": 5,
    "autoSavePercent": 25,
    "rateTokenCount": 20,
    "rateAmount": 150,
}
PROFILE = {"name": "Mae", "birthYear": 2017, "avatar": "owl"}


def get_family(client):
    return client.get("/session").json["family"]


def test_every_setup_value_can_be_edited(parent_client, child):
    parent_client.put("/family", json=SETTINGS)

    assert SETTINGS.items() <= get_family(parent_client).items()


def test_locked_currency_cannot_change(family, parent_client):
    family.is_currency_locked = True

    assert parent_client.put("/family", json=SETTINGS).json["code"] == "currency_locked"


def test_other_values_change_while_currency_is_locked(family, parent_client):
    family.is_currency_locked = True

    assert parent_client.put("/family", json=SETTINGS | {"currency": "GBP"}).status_code == 204


def test_child_profile_can_be_edited(parent_client, child):
    parent_client.put(f"/children/{child.id}", json=PROFILE)

    assert PROFILE.items() <= get_family(parent_client)["children"][0].items()


def test_changed_birth_year_is_validated(parent_client, child):
    response = parent_client.put(f"/children/{child.id}", json=PROFILE | {"birthYear": 2024})

    assert "birthYear" in response.json["fields"]


def test_child_past_the_age_range_can_be_renamed(family, parent_client):
    child = create_child(family, birth_year=2009)

    response = parent_client.put(f"/children/{child.id}", json=PROFILE | {"birthYear": 2009})

    assert response.status_code == 204


def test_compass_is_turned_off_for_one_child(family, parent_client, child):
    create_child(family, name="Theo")

    parent_client.put(f"/children/{child.id}/compass-access", json={"isEnabled": False})

    children = get_family(parent_client)["children"]
    assert [profile["isCompassEnabled"] for profile in children] == [False, True]


def test_parent_name_can_be_edited(parent_client):
    parent_client.put("/account", json={"displayName": "Mum"})

    assert parent_client.get("/session").json["parents"][0]["displayName"] == "Mum"
