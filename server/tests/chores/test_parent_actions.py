import pytest
from sqlalchemy import select

from pennyglow.celebrations.models import Celebration, CelebrationKind
from pennyglow.chores.tokens import has_unpaid_tokens, mark_tokens_paid
from pennyglow.database import db
from tests.factories.chores import (
    create_chore,
    list_occurrences,
    mark_chore_done,
    submit_completion,
    undo_decision,
)
from tests.factories.media import create_photo
from tests.support import create_id


def award_bonus(parent_client, child, **overrides):
    body = {"id": create_id(), "tokens": 15, "note": "So kind to Gran"} | overrides
    return parent_client.post(f"/children/{child.id}/bonuses", json=body)


def test_marking_done_needs_no_photo_and_adds_tokens(parent_client, child):
    mark_chore_done(parent_client, child, create_chore(child, is_photo_required=True))

    assert child.tokens == 20


def test_marking_done_leaves_a_pending_photo_for_the_queue(parent_client, child_client, child):
    chore = create_chore(child)
    submit_completion(child_client, chore, photoId=str(create_photo(child).id))

    response = mark_chore_done(parent_client, child, chore)

    assert (response.json["state"], child.tokens) == ("pending", 0)


@pytest.mark.parametrize(
    ("day", "expected_code"), [("2027-01-12", None), ("2027-01-11", "date_too_old")]
)
def test_marking_done_reaches_seven_days_back(day, expected_code, parent_client, child, set_time):
    chore = create_chore(child)
    set_time("2027-01-19 09:00")

    assert mark_chore_done(parent_client, child, chore, day).json.get("code") == expected_code


def test_marking_done_twice_earns_once(parent_client, child):
    chore = create_chore(child)

    mark_chore_done(parent_client, child, chore)
    mark_chore_done(parent_client, child, chore)

    assert child.tokens == 20


def test_marking_done_approves_a_pending_completion(parent_client, child_client, child):
    chore = create_chore(child)
    completion_id = submit_completion(child_client, chore).json["id"]

    response = mark_chore_done(parent_client, child, chore)

    assert (response.json["id"], response.json["state"]) == (completion_id, "approved")


def test_undoing_a_marked_chore_reopens_it(parent_client, child_client, child):
    response = mark_chore_done(parent_client, child, create_chore(child))

    undo_decision(parent_client, response.json["id"])

    assert (list_occurrences(child_client), child.tokens) == ([("2027-01-11", "open")], 0)


def test_markable_occurrences_show_the_state_of_each_due_day(parent_client, child, set_time):
    chore = create_chore(child, recurrence="weekly", weekdays=[0, 2])
    mark_chore_done(parent_client, child, chore)
    set_time("2027-01-18 23:00")

    occurrences = parent_client.get(f"/children/{child.id}/occurrences").json["occurrences"]

    assert [(occurrence["date"], occurrence["state"]) for occurrence in occurrences] == [
        ("2027-01-18", "open"),
        ("2027-01-13", "open"),
        ("2027-01-11", "approved"),
    ]


def test_replayed_bonus_adds_tokens_once(parent_client, child):
    bonus_id = create_id()

    award_bonus(parent_client, child, id=bonus_id)
    award_bonus(parent_client, child, id=bonus_id)

    assert child.tokens == 15


def test_bonus_is_celebrated_with_its_praise(parent_client, child):
    award_bonus(parent_client, child)

    celebration = db.session.scalars(select(Celebration)).one()

    assert (celebration.kind, celebration.note) == (CelebrationKind.BONUS, "So kind to Gran")


def test_bonus_needs_a_note(parent_client, child):
    assert list(award_bonus(parent_client, child, note=" ").json["fields"]) == ["note"]


def test_tokens_are_unpaid_until_marked_paid(parent_client, family, child):
    award_bonus(parent_client, child)
    mark_chore_done(parent_client, child, create_chore(child))
    was_unpaid = has_unpaid_tokens(family.id, family.today)

    mark_tokens_paid(child.id)

    assert (was_unpaid, has_unpaid_tokens(family.id, family.today)) == (True, False)
