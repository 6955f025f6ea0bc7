from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pennyglow.wellbeing.labels import ConversationTopic, MessageMood, RiskLevel
from pennyglow.wellbeing.models import SnapshotMood
from pennyglow.wellbeing.snapshot_generator import (
    DefaultSnapshotGenerator,
    MessageLabels,
    WeekFacts,
    calculate_mood,
)
from pennyglow.wellbeing.snapshots import delete_expired_snapshots, list_snapshots
from tests.factories.wellbeing import create_snapshot

MONDAY = date(2027, 1, 11)
WEEK_FACTS = st.builds(
    WeekFacts,
    week_of=st.just(MONDAY),
    messages=st.lists(
        st.builds(
            MessageLabels,
            day=st.dates(MONDAY, date(2027, 1, 17)),
            topic=st.none() | st.sampled_from(ConversationTopic),
        )
    ),
    alert_count=st.integers(0, 99),
    chore_count=st.integers(0, 99),
    memory_day_count=st.integers(0, 7),
)


def create_labels(mood, day=MONDAY):
    return MessageLabels(day, RiskLevel.NONE, MessageMood(mood), None)


@pytest.mark.parametrize(
    ("moods", "alert_count", "expected_mood"),
    [
        ([], 0, None),
        (["happy", "neutral"], 0, SnapshotMood.GOOD),
        (["happy", "neutral"], 1, SnapshotMood.MIXED),
        (["sad"], 0, SnapshotMood.MIXED),
        (["happy", "happy", "worried"], 0, SnapshotMood.MIXED),
        (["sad", "angry", "happy"], 0, SnapshotMood.LOW),
    ],
)
def test_mood_follows_the_share_of_difficult_messages(moods, alert_count, expected_mood):
    facts = WeekFacts(MONDAY, [create_labels(mood) for mood in moods], alert_count)

    assert calculate_mood(facts) is expected_mood


@given(WEEK_FACTS)
def test_summary_has_at_most_80_words(facts):
    assert len(DefaultSnapshotGenerator().generate_snapshot(facts).summary.split()) <= 80


def test_summary_notices_a_brighter_end_of_the_week():
    messages = [create_labels("worried"), create_labels("happy", date(2027, 1, 16))]

    summary = DefaultSnapshotGenerator().generate_snapshot(WeekFacts(MONDAY, messages)).summary

    assert "some worry on Monday, and things sounded brighter afterwards" in summary


def test_trend_has_a_gap_for_each_week_without_a_snapshot(child, parent_client):
    create_snapshot(child, week_of=date(2026, 6, 1))
    create_snapshot(child, week_of=date(2026, 12, 21), mood=SnapshotMood.LOW)
    create_snapshot(child, week_of=date(2027, 1, 4))

    [overview] = parent_client.get("/wellbeing").json["snapshots"]

    assert overview["moodTrend"] == [None] * 5 + ["low", None, "good"]


def test_snapshots_are_listed_newest_first(child, parent_client):
    create_snapshot(child, week_of=date(2026, 12, 28))
    create_snapshot(child, week_of=date(2027, 1, 4))

    items = parent_client.get(f"/children/{child.id}/snapshots").json["items"]

    assert [item["weekOf"] for item in items] == ["2027-01-04", "2026-12-28"]


def test_snapshots_are_deleted_after_12_months(child):
    create_snapshot(child, week_of=date(2026, 1, 5))
    create_snapshot(child, week_of=date(2026, 1, 12))

    delete_expired_snapshots()

    assert [snapshot.week_of for snapshot in list_snapshots(child)] == [date(2026, 1, 12)]
