from datetime import date

import pytest
from sqlalchemy import select

from pennyglow.database import db
from pennyglow.media.models import PhotoContext
from pennyglow.streaks.models import StreakDay
from tests.factories.families import create_child, lapse_family
from tests.factories.media import create_photo, list_media_files
from tests.factories.memories import create_memory, post_memory
from tests.support import (
    create_id,
    dump_database,
    record_statements,
    run_concurrently,
    run_due_jobs,
)


def list_entry_days():
    return list(db.session.scalars(select(StreakDay.day).where(StreakDay.has_memory_entry)))


def test_entry_is_listed_with_trimmed_text(child_client):
    entry_id = create_id()
    post_memory(child_client, id=entry_id, text="  I scored a goal! ⚽\n")

    assert child_client.get("/memories").json == {
        "items": [
            {
                "id": entry_id,
                "kind": "moment",
                "date": "2027-01-11",
                "text": "I scored a goal! ⚽",
                "sealedText": None,
                "photo": None,
                "photoNote": None,
            }
        ],
        "nextCursor": None,
        "totalCount": 1,
    }


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("😀" * 500, 201), ("x" * 501, 422), ("  ", 422), ("a\x00", 422), (None, 422)],
    ids=["500 emoji", "501 letters", "blank", "NUL", "absent"],
)
def test_text_has_1_to_500_characters(child_client, text, expected_status):
    assert post_memory(child_client, text=text).status_code == expected_status


def test_queued_entry_counts_toward_streak_on_its_own_date(child_client, set_time):
    set_time("2027-01-12 08:00")

    post_memory(child_client, date="2027-01-11")

    assert list_entry_days() == [date(2027, 1, 11)]


@pytest.mark.parametrize(
    ("day", "expected_code"),
    [("2026-12-28", None), ("2026-12-27", "date_too_old"), ("2027-01-12", "date_in_future")],
)
def test_date_is_within_the_past_14_days(child_client, day, expected_code):
    assert post_memory(child_client, date=day).json.get("code") == expected_code


def test_date_follows_time_zone_of_family(child_client, family):
    family.time_zone = "Pacific/Auckland"

    assert post_memory(child_client, date="2027-01-12").status_code == 201


@pytest.mark.parametrize(("day", "expected_status"), [("2027-01-11", 201), ("2027-01-12", 402)])
def test_lapsed_family_syncs_only_earlier_entries(
    child_client, family, set_time, day, expected_status
):
    lapse_family(family)
    set_time("2027-01-13 08:00")

    assert post_memory(child_client, date=day).status_code == expected_status


def test_simultaneous_retries_create_one_entry(child_client, child):
    photo = create_photo(child, context=PhotoContext.MEMORY)
    fields = {"id": create_id(), "photoId": str(photo.id)}

    responses = run_concurrently(*[lambda: post_memory(child_client, **fields)] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert len(dump_database()["memory_entry"]) == 1


def test_retry_succeeds_after_its_date_has_expired(child_client, set_time):
    entry_id = post_memory(child_client).json["id"]
    set_time("2027-03-01 08:00")

    assert post_memory(child_client, id=entry_id).status_code == 201


def test_entry_cannot_use_photo_of_sibling(child_client, family):
    photo = create_photo(create_child(family, name="Theo"), context=PhotoContext.MEMORY)

    assert post_memory(child_client, photoId=str(photo.id)).status_code == 404


def test_list_omits_entries_of_sibling(child_client, family):
    create_memory(create_child(family, name="Theo"))

    assert child_client.get("/memories").json["items"] == []


def test_pages_list_every_entry_newest_first(child_client, child, set_time):
    for minute in range(35):
        set_time(f"2027-01-11 13:{minute:02d}")
        create_memory(child, text=str(minute), photo=None)

    first_page = child_client.get("/memories").json
    last_page = child_client.get(
        "/memories", query_string={"cursor": first_page["nextCursor"]}
    ).json

    texts = [item["text"] for item in first_page["items"] + last_page["items"]]
    assert texts == [str(minute) for minute in reversed(range(35))]


def test_list_takes_three_statements(child_client, child):
    for _ in range(3):
        create_memory(child)

    with record_statements() as statements:
        child_client.get("/memories")

    assert len(statements) == 3


def test_random_entry_differs_from_excluded_one(child_client, child):
    excluded_id, expected_id = (str(create_memory(child).id) for _ in range(2))

    picked_ids = {
        child_client.get(f"/memories/random?excludedId={excluded_id}").json["id"] for _ in range(8)
    }

    assert picked_ids == {expected_id}


def test_random_entry_is_never_that_of_sibling(child_client, family):
    create_memory(create_child(family, name="Theo"))

    assert child_client.get("/memories/random").status_code == 404


def test_deletion_removes_entry_photo_and_files(child_client, child, settings):
    child_client.delete(f"/memories/{create_memory(child).id}")
    run_due_jobs()

    rows = dump_database()
    assert (rows["memory_entry"], rows["photo"], list_media_files(settings)) == ([], [], [])


def test_deletion_keeps_streak_day(child_client):
    child_client.delete(f"/memories/{post_memory(child_client).json['id']}")

    assert list_entry_days() == [date(2027, 1, 11)]
