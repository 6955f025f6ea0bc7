from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import delete_unseen_celebration
from tests.factories.celebrations import create_celebration
from tests.factories.families import create_child, lapse_family
from tests.support import ApiClient, record_statements


def list_group_kinds(client):
    groups = client.get("/celebrations").json["groups"]
    return [[celebration["kind"] for celebration in group["celebrations"]] for group in groups]


def mark_seen(client, *celebrations):
    body = {"celebrationIds": [str(celebration.id) for celebration in celebrations]}
    return client.post("/celebrations/seen", json=body)


def test_listing_does_not_mark_a_celebration_seen(child, child_client):
    create_celebration(child)
    list_group_kinds(child_client)

    assert list_group_kinds(child_client) == [["approval"]]


def test_seen_celebration_does_not_play_on_another_device(child, child_client):
    mark_seen(child_client, create_celebration(child))

    assert list_group_kinds(ApiClient(child)) == []


def test_three_celebrations_play_separately_in_order(child, child_client):
    for kind in (CelebrationKind.GIFT, CelebrationKind.GOAL, CelebrationKind.BONUS):
        create_celebration(child, kind=kind)

    assert list_group_kinds(child_client) == [["gift"], ["goal"], ["bonus"]]


def test_four_celebrations_merge_except_payday(child, child_client):
    create_celebration(child, kind=CelebrationKind.PAYDAY)
    for _ in range(4):
        create_celebration(child)

    assert list_group_kinds(child_client) == [["approval"] * 4, ["payday"]]


def test_sibling_does_not_receive_a_celebration(family, child_client):
    create_celebration(create_child(family, name="Theo"))

    assert list_group_kinds(child_client) == []


def test_marking_seen_ignores_the_id_of_a_siblings_celebration(family, child, child_client):
    sibling = create_child(family, name="Theo")

    mark_seen(child_client, create_celebration(child), create_celebration(sibling))

    assert list_group_kinds(ApiClient(sibling)) == [["approval"]]


def test_lapsed_family_can_mark_a_celebration_seen(family, child, child_client):
    lapse_family(family)

    assert mark_seen(child_client, create_celebration(child)).status_code == 204


def test_deleting_by_source_keeps_other_celebrations(child, child_client):
    create_celebration(child, source_id=child.id)
    create_celebration(child, kind=CelebrationKind.GIFT)

    delete_unseen_celebration(child, child.id)

    assert list_group_kinds(child_client) == [["gift"]]


def test_listing_is_two_statements(child, child_client):
    create_celebration(child)

    with record_statements() as statements:
        child_client.get("/celebrations")

    assert len(statements) == 2
