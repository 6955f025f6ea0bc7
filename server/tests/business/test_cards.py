import pytest

from pennyglow.business.models import ReviewState
from pennyglow.media.models import PhotoContext
from tests.factories.accounts import create_parent
from tests.factories.business import create_business_card
from tests.factories.media import create_photo, list_media_files
from tests.support import ApiClient, create_id, run_due_jobs


def build_card_request(child, **overrides):
    return {
        "id": create_id(),
        "photoId": str(create_photo(child, context=PhotoContext.BUSINESS).id),
        "name": "Maya's Cakes",
        "tagline": "",
        "color": "plum",
        "icon": "cake",
    } | overrides


def get_business(client, child):
    return client.get(f"/children/{child.id}/business").json["business"]


def decide_card(client, card_id, **decision):
    return client.post(f"/business-cards/{card_id}/decision", json=decision)


def test_child_without_card_has_no_business(child_client, child):
    assert get_business(child_client, child) is None


def test_first_card_starts_business_as_pending(child_client, child):
    child_client.post("/business-cards", json=build_card_request(child))

    card = get_business(child_client, child)["card"]
    assert (card["name"], card["state"]) == ("Maya's Cakes", "pending")


def test_retried_submission_returns_same_card(child_client, child):
    body = build_card_request(child)

    responses = [child_client.post("/business-cards", json=body) for _ in range(2)]

    assert [response.json["id"] for response in responses] == [body["id"]] * 2


@pytest.mark.parametrize("name", [" ", "x" * 41])
def test_invalid_name_is_rejected(child_client, child, name):
    response = child_client.post("/business-cards", json=build_card_request(child, name=name))

    assert "name" in response.json["fields"]


def test_pending_card_image_is_hidden_from_child(child_client, child):
    card = create_business_card(child)

    assert child_client.get(f"/media/{card.photo_id}").status_code == 404


def test_approval_approves_card_image(parent_client, child_client, child):
    card = create_business_card(child)

    decide_card(parent_client, card.id, isApproved=True)

    assert child_client.get(f"/media/{card.photo_id}").status_code == 200


def test_rejection_shows_note_to_child(parent_client, child_client, child):
    decide_card(parent_client, create_business_card(child).id, isApproved=False, note="No surname")

    card = get_business(child_client, child)["card"]
    assert (card["state"], card["note"]) == ("rejected", "No surname")


def test_rejection_deletes_image_files(parent_client, child, settings):
    decide_card(parent_client, create_business_card(child).id, isApproved=False)
    run_due_jobs()

    assert list_media_files(settings) == []


def test_edit_needs_new_approval(child_client, child):
    create_business_card(child, state=ReviewState.APPROVED)

    child_client.post("/business-cards", json=build_card_request(child))

    assert get_business(child_client, child)["card"]["state"] == "pending"


def test_edit_deletes_previous_image(parent_client, child_client, child):
    previous_photo_id = create_business_card(child).photo_id

    child_client.post("/business-cards", json=build_card_request(child))

    assert parent_client.get(f"/media/{previous_photo_id}").status_code == 404


def test_approval_of_replaced_design_does_not_approve_edit(parent_client, child_client, child):
    previous_card_id = create_business_card(child).id
    child_client.post("/business-cards", json=build_card_request(child))

    response = decide_card(parent_client, previous_card_id, isApproved=True)

    assert response.status_code == 404
    assert get_business(child_client, child)["card"]["state"] == "pending"


def test_second_decision_names_first_parent(parent_client, family, child):
    card_id = create_business_card(child).id
    coparent_client = ApiClient(create_parent(family, display_name="Sam", role="coparent"))
    decide_card(coparent_client, card_id, isApproved=True)

    response = decide_card(parent_client, card_id, isApproved=False)

    assert response.json["details"] == {"name": "Sam", "state": "approved"}
