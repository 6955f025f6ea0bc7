from tests.factories.chores import create_chore, list_occurrences, submit_completion
from tests.factories.memories import post_memory

MONDAY, TUESDAY = "2027-01-11", "2027-01-12"


def test_items_queued_on_monday_keep_their_date_when_sent_on_tuesday(child_client, child, set_time):
    set_time(f"{MONDAY} 21:00")
    chore = create_chore(child)
    set_time(f"{TUESDAY} 08:00")

    submit_completion(child_client, chore, MONDAY)
    post_memory(child_client, date=MONDAY)

    assert list_occurrences(child_client) == [(MONDAY, "pending"), (TUESDAY, "open")]
    assert [entry["date"] for entry in child_client.get("/memories").json["items"]] == [MONDAY]
