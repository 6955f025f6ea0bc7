import pytest

from pennyglow.families.schemas import FamilySettingsRequest
from tests.factories.accounts import PASSWORD
from tests.factories.families import create_child
from tests.factories.memories import post_memory
from tests.factories.streaks import create_streak
from tests.streaks.support import read_length_and_shields, read_summary, record_chores
from tests.support import ApiClient, run_concurrently


@pytest.fixture
def sibling(family):
    return create_child(family, name="Theo")


def change_time_zone(parent_client, family, time_zone):
    settings = {name: getattr(family, name) for name in FamilySettingsRequest.model_fields}
    response = parent_client.put("/family", json=settings | {"time_zone": time_zone})
    assert response.status_code == 204


def test_child_who_has_never_been_active_does_not_count(child, sibling):
    create_streak(child, 4)

    assert read_summary(sibling).family_length == 4


def test_two_active_children_add_one_day(child, sibling):
    create_streak(child, 3)
    create_streak(sibling, 3)

    assert read_summary(child).family_length == 3


def test_shielded_day_of_a_sibling_counts(child, sibling, set_time):
    create_streak(sibling, 1)
    set_time("2027-01-13 12:00")

    create_streak(child, 3)

    assert read_summary(child).family_length == 3


def test_reset_of_a_sibling_resets_the_family_streak(child, sibling, set_time):
    create_streak(sibling, 1)
    set_time("2027-01-14 12:00")

    create_streak(child, 4)

    assert read_summary(child).family_length == 1


def test_day_without_an_active_child_adds_nothing(child, set_time):
    create_streak(child, 3)

    set_time("2027-01-13 12:00")

    assert read_summary(child).family_length == 3


def test_day_counts_only_once_a_pending_chore_is_decided(child, sibling):
    create_streak(child, 2)
    record_chores(sibling, "2027-01-10", approved_count=1)
    record_chores(sibling, "2027-01-11", pending_count=1)
    pending_length = read_summary(child).family_length

    record_chores(sibling, "2027-01-11", approved_count=1)

    assert (pending_length, read_summary(child).family_length) == (1, 2)


def test_simultaneous_activity_of_siblings_adds_one_day(child, sibling):
    clients = [ApiClient(child), ApiClient(sibling)]

    responses = run_concurrently(*[lambda client=client: post_memory(client) for client in clients])

    assert [response.status_code for response in responses] == [201, 201]
    assert read_summary(child).family_length == 1


def test_deleting_a_child_releases_that_childs_pending_day(child, sibling, parent_client):
    create_streak(child, 3)
    record_chores(sibling, "2027-01-09", approved_count=1)
    record_chores(sibling, "2027-01-10", pending_count=1)

    parent_client.post(f"/children/{sibling.id}/deletion", json={"password": PASSWORD})

    assert read_summary(child).family_length == 3


def test_date_skipped_by_a_time_zone_change_is_exempt(family, child, parent_client, set_time):
    create_streak(child, 5)
    set_time("2027-01-12 12:00")

    change_time_zone(parent_client, family, "Pacific/Auckland")

    assert read_length_and_shields(child) == (5, 1)


def test_move_to_an_earlier_date_keeps_the_streaks(family, child, parent_client, set_time):
    set_time("2027-01-12 01:00")
    create_streak(child, 5)

    change_time_zone(parent_client, family, "America/Los_Angeles")

    summary = read_summary(child)
    assert (summary.length, summary.family_length) == (5, 5)


def test_date_that_becomes_today_again_is_not_missed(family, child, parent_client, set_time):
    create_streak(child, 5)
    set_time("2027-01-13 01:00")
    read_summary(child)

    change_time_zone(parent_client, family, "America/Los_Angeles")

    assert read_length_and_shields(child) == (5, 1)
