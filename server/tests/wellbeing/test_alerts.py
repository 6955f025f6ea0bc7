import pytest

from pennyglow.accounts.models import ParentRole
from pennyglow.wellbeing.alerts import delete_expired_alerts, summarize_open_alerts
from tests.factories.accounts import create_parent
from tests.factories.families import create_child, lapse_family
from tests.factories.wellbeing import create_alert, create_snapshot
from tests.support import ApiClient, create_id, record_statements, run_due_jobs


@pytest.fixture
def coparent_client(family):
    return ApiClient(create_parent(family, role=ParentRole.COPARENT))


def request_talk(child_client, parent):
    body = {"id": create_id(), "recipientId": str(parent.id)}
    return child_client.post("/talk-requests", json=body)


def count_open_alerts(client):
    return client.get("/wellbeing").json["openAlertCount"]


def test_handled_alert_leaves_the_open_list(child, parent_client):
    parent_client.post(f"/alerts/{create_alert(child).id}/handle")

    assert count_open_alerts(parent_client) == 0


def test_first_parent_to_handle_an_alert_is_recorded(child, parent, parent_client, coparent_client):
    path = f"/alerts/{create_alert(child).id}/handle"
    parent_client.post(path)

    assert coparent_client.post(path).json["handledById"] == str(parent.id)


def test_lapsed_family_can_handle_an_alert(family, child, parent_client):
    lapse_family(family)

    assert parent_client.post(f"/alerts/{create_alert(child).id}/handle").status_code == 200


def test_summary_counts_all_open_alerts_and_has_no_excerpt(child, parent):
    for _ in range(5):
        create_alert(child, excerpt="marker")

    summary = summarize_open_alerts(parent)

    assert (len(summary.items), summary.total_count) == (3, 5)
    assert "marker" not in summary.model_dump_json()


def test_wellbeing_takes_three_statements(family, parent_client):
    for child in [create_child(family), create_child(family, name="Theo")]:
        create_alert(child)
        create_snapshot(child)

    with record_statements() as statements:
        parent_client.get("/wellbeing")

    assert len(statements) == 3


def test_alert_history_takes_two_statements(child, parent_client):
    for _ in range(35):
        create_alert(child)

    with record_statements() as statements:
        parent_client.get("/alerts")

    assert len(statements) == 2


def test_alerts_are_deleted_after_180_days(child, parent_client, set_time):
    create_alert(child, excerpt="old")
    set_time("2027-01-13 12:00")
    create_alert(child, excerpt="new")
    set_time("2027-07-11 12:00")

    delete_expired_alerts()

    assert [alert["excerpt"] for alert in parent_client.get("/alerts").json["items"]] == ["new"]


def test_talk_request_is_visible_only_to_its_recipient(
    child_client, parent, parent_client, coparent_client
):
    request_talk(child_client, parent)

    assert (count_open_alerts(parent_client), count_open_alerts(coparent_client)) == (1, 0)


def test_talk_request_is_delivered_only_to_its_recipient(
    child_client, parent, parent_client, coparent_client, mailer, push_sender
):
    parent_client.put("/push-token", json={"token": "ios:ada"})
    coparent_client.put("/push-token", json={"token": "ios:ben"})

    request_talk(child_client, parent)
    run_due_jobs()

    assert [email["recipient"] for email in mailer.messages] == [parent.auth_subject]
    assert [push["device_id"] for push in push_sender.messages] == [parent_client.device.id]


def test_repeated_talk_requests_notify_once_in_ten_minutes(
    child_client, parent, parent_client, set_time
):
    for time in ["12:00", "12:05", "12:11"]:
        set_time(f"2027-01-11 {time}")
        request_talk(child_client, parent)

    assert count_open_alerts(parent_client) == 2


def test_lapsed_family_can_request_a_talk(family, child_client, parent):
    lapse_family(family)

    assert request_talk(child_client, parent).status_code == 204


def test_push_token_moves_to_the_latest_device(parent_client, coparent_client):
    parent_client.put("/push-token", json={"token": "ios:shared"})
    coparent_client.put("/push-token", json={"token": "ios:shared"})

    assert parent_client.device.push_token is None
    assert coparent_client.device.push_token == "ios:shared"
