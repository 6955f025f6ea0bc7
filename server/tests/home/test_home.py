import pytest
from sqlalchemy import func, select

from pennyglow.database import db
from tests.factories.chores import create_chore, create_completion
from tests.factories.families import create_child
from tests.factories.wellbeing import create_alert
from tests.support import record_statements, run_concurrently


def count_statements(client, path):
    client.get(path)  # The first read of a date settles the streaks.
    with record_statements() as statements:
        client.get(path)
    return len(statements)


def test_new_family_has_no_chores(parent_client, child):
    assert parent_client.get("/home/parent").json["hasChores"] is False


def test_archived_chore_ends_the_first_chore_prompt(parent_client, child):
    parent_client.delete(f"/chores/{create_chore(child).id}")

    assert parent_client.get("/home/parent").json["hasChores"] is True


def test_parent_home_counts_pending_chores(parent_client, child):
    create_completion(child)

    assert parent_client.get("/home/parent").json["approvals"]["choreCount"] == 1


def test_parent_home_lists_open_alerts(parent_client, child):
    alert = create_alert(child)

    assert parent_client.get("/home/parent").json["alerts"]["items"][0]["id"] == str(alert.id)


def test_parent_home_marks_children_without_a_device(parent_client, family, child_client):
    create_child(family, name="Theo")

    overviews = parent_client.get("/home/parent").json["children"]

    assert {item["child"]["name"]: item["hasDevice"] for item in overviews} == {
        "Maya": True,
        "Theo": False,
    }


def test_child_home_omits_chores_of_a_sibling(child_client, family):
    create_chore(create_child(family, name="Theo"))

    assert child_client.get("/home/child").json["agenda"]["occurrences"] == []


@pytest.mark.parametrize("sibling_count", [0, 3])
def test_home_statement_counts(parent_client, child_client, family, child, sibling_count):
    create_completion(child)
    for _ in range(sibling_count):
        create_completion(create_child(family))

    assert count_statements(child_client, "/home/child") == 3
    assert count_statements(parent_client, "/home/parent") == 9


def test_simultaneous_first_reads_of_a_date_succeed(child_client):
    responses = run_concurrently(*[lambda: child_client.get("/home/child")] * 6)

    assert [response.status_code for response in responses] == [200] * 6


def test_child_home_returns_its_connection_without_autocommit(child_client):
    child_client.get("/home/child")
    child_client.get("/home/child")

    first_id, second_id = (db.session.scalar(select(func.txid_current())) for _ in range(2))

    assert first_id == second_id
