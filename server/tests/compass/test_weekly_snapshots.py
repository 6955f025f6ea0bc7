from datetime import date

from pennyglow.compass.weekly_snapshots import create_due_snapshots
from pennyglow.streaks.service import record_chore_facts
from pennyglow.wellbeing.snapshots import list_snapshots
from tests.compass.fakes import DISCLOSURE_TEXT, send_message
from tests.factories.compass import create_compass_message
from tests.factories.families import create_child, create_family
from tests.support import record_statements, synchronize_session

SUNDAY_NIGHT = "2027-01-17 21:00"


def run_job_at(set_time, local_time, zone="Europe/London"):
    synchronize_session()
    set_time(local_time, zone)
    create_due_snapshots()


def test_snapshot_is_due_on_sunday_at_21_in_the_family_zone(set_time):
    child = create_child(create_family(time_zone="America/New_York"))
    create_compass_message(child)

    run_job_at(set_time, "2027-01-17 20:59", "America/New_York")
    assert list_snapshots(child) == []

    run_job_at(set_time, SUNDAY_NIGHT, "America/New_York")
    assert [snapshot.week_of for snapshot in list_snapshots(child)] == [date(2027, 1, 11)]


def test_missed_run_is_made_up_once(child, set_time):
    create_compass_message(child)

    run_job_at(set_time, "2027-01-19 08:00")
    run_job_at(set_time, "2027-01-20 08:00")

    assert len(list_snapshots(child)) == 1


def test_inactive_child_gets_no_snapshot(child, set_time):
    run_job_at(set_time, SUNDAY_NIGHT)

    assert list_snapshots(child) == []


def test_activity_without_messages_is_not_summarised(child, set_time):
    record_chore_facts(child, date(2027, 1, 11), approved_count=1, pending_count=0)

    run_job_at(set_time, SUNDAY_NIGHT)

    [snapshot] = list_snapshots(child)
    assert (snapshot.summary, snapshot.mood) == ("Not enough to summarise", None)


def test_summary_is_built_from_labels_and_activity(child, chat_client, set_time):
    send_message(chat_client, "spelling test")
    send_message(chat_client, "maths test")
    record_chore_facts(child, date(2027, 1, 11), approved_count=2, pending_count=0)

    run_job_at(set_time, SUNDAY_NIGHT)

    assert list_snapshots(child)[0].summary == (
        "Talked to Compass on 1 day, mostly about school. The chats sounded calm. "
        "Also finished 2 chores."
    )


def test_private_mode_names_no_topic(family, child, chat_client, set_time):
    send_message(chat_client, "spelling test")
    send_message(chat_client, "maths test")
    family.private_mode = True

    run_job_at(set_time, SUNDAY_NIGHT)

    assert "school" not in list_snapshots(child)[0].summary


def test_withheld_conversation_is_not_summarised(child, chat_client, set_time):
    send_message(chat_client, "hi")
    send_message(chat_client, DISCLOSURE_TEXT)

    run_job_at(set_time, SUNDAY_NIGHT)

    assert list_snapshots(child)[0].summary == "Not enough to summarise"


def test_message_after_sunday_21_counts_for_the_next_week(child, set_time):
    set_time("2027-01-17 21:30")
    create_compass_message(child)

    run_job_at(set_time, "2027-01-17 22:00")
    run_job_at(set_time, "2027-01-24 21:00")

    assert [snapshot.week_of for snapshot in list_snapshots(child)] == [date(2027, 1, 18)]


def test_statement_count_does_not_grow_with_families(set_time):
    for _ in range(10):
        create_compass_message(create_child(create_family()))

    with record_statements() as statements:
        run_job_at(set_time, SUNDAY_NIGHT)

    assert len(statements) == 9


def test_snapshot_waits_for_an_open_conversation_to_end(child, chat_client, set_time):
    set_time("2027-01-17 20:55")
    send_message(chat_client, "can I tell you something")
    run_job_at(set_time, SUNDAY_NIGHT)
    send_message(chat_client, DISCLOSURE_TEXT)

    run_job_at(set_time, "2027-01-17 21:45")

    assert [snapshot.summary for snapshot in list_snapshots(child)] == ["Not enough to summarise"]


def test_unclassified_conversation_is_not_summarised(child, chat_client, classifier, set_time):
    send_message(chat_client, "can I tell you something")
    classifier.is_failing = True
    send_message(chat_client, DISCLOSURE_TEXT)

    run_job_at(set_time, SUNDAY_NIGHT)

    assert list_snapshots(child)[0].summary == "Not enough to summarise"
