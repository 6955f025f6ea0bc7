from functools import partial

import pytest
from sqlalchemy import delete

from pennyglow.database import db
from pennyglow.families.models import Child
from tests.factories.bank import get_bank, list_celebration_kinds
from tests.factories.chores import approve_completion, create_completion, undo_decision
from tests.factories.families import create_child
from tests.factories.payday import build_run_request, run_payday, set_tokens
from tests.support import (
    create_id,
    dump_database,
    open_socket,
    receive_event,
    record_statements,
    run_concurrently,
)


def test_run_converts_tokens_to_money(parent_client, child):
    set_tokens(child, 100)

    run_payday(parent_client)

    assert (child.savings, child.everyday, child.lifetime_earned) == (100, 900, 1000)
    assert child.tokens == 0


def test_run_uses_the_familys_rate(parent_client, family, child):
    family.rate_token_count = 20
    set_tokens(child, 25)

    run_payday(parent_client)

    assert (child.savings, child.everyday, child.lifetime_earned) == (13, 112, 125)


def test_ledger_records_the_hand_over_method(parent_client, child):
    set_tokens(child, 100)

    run_payday(parent_client, method="jar")

    items = get_bank(parent_client, child)["items"]
    assert [(item["type"], item["method"]) for item in items] == [
        ("payday", "jar"),
        ("autosave", "jar"),
    ]


def test_only_paid_children_get_a_celebration(parent_client, family, child):
    sibling = create_child(family, name="Theo")
    set_tokens(child, 100)

    run_payday(parent_client)

    assert (list_celebration_kinds(child), list_celebration_kinds(sibling)) == (["payday"], [])


def test_run_sends_an_event_to_the_child(server_address, parent_client, child_client, child):
    set_tokens(child, 100)

    with open_socket(server_address, child_client) as socket:
        run_id = run_payday(parent_client).json["id"]

        assert receive_event(socket, "payday.ran") == {"runId": run_id}


@pytest.mark.parametrize("token_count", [0, 50])
def test_second_run_in_a_week_is_refused(token_count, parent_client, child):
    set_tokens(child, 100)
    run_payday(parent_client)
    set_tokens(child, token_count)

    response = run_payday(parent_client)

    assert response.json["code"] == "payday_already_ran"
    assert (child.tokens, child.everyday) == (token_count, 900)


def test_retry_returns_the_same_run(parent_client, child):
    set_tokens(child, 100)
    request = build_run_request(parent_client)

    responses = [parent_client.post("/payday/runs", json=request) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert child.everyday == 900


def test_ten_simultaneous_requests_pay_once(parent_client, child):
    set_tokens(child, 100)
    request = build_run_request(parent_client)
    send_request = partial(parent_client.post, "/payday/runs")

    responses = run_concurrently(
        *(partial(send_request, json=request | {"id": create_id()}) for _ in range(10))
    )

    codes = [response.json.get("code") for response in responses]
    assert (codes.count(None), codes.count("payday_already_ran")) == (1, 9)
    assert (child.savings, child.everyday) == (100, 900)


def test_run_and_simultaneous_first_gift_both_succeed(parent_client, child):
    set_tokens(child, 100)
    gift = {"id": create_id(), "account": "everyday", "amount": 500, "sender": "Gran"}

    run_concurrently(
        partial(parent_client.post, "/payday/runs", json=build_run_request(parent_client)),
        partial(parent_client.post, f"/children/{child.id}/gifts", json=gift),
    )

    assert child.everyday == 1400


def test_run_without_tokens_leaves_the_week_open(parent_client, child):
    assert run_payday(parent_client).json["code"] == "nothing_to_pay"

    set_tokens(child, 100)

    assert run_payday(parent_client).status_code == 201


@pytest.mark.parametrize(
    "change_amounts",
    [
        lambda child: set_tokens(child, 120),
        lambda child: setattr(child.family, "auto_save_percent", 20),
        lambda child: create_child(child.family, name="Theo", tokens=5),
    ],
    ids=["tokens", "auto_save_percent", "sibling"],
)
def test_stale_preview_pays_nothing(change_amounts, parent_client, child):
    set_tokens(child, 100)
    request = build_run_request(parent_client)
    change_amounts(child)
    original_dump = dump_database()

    response = parent_client.post("/payday/runs", json=request)

    assert response.json["code"] == "payday_preview_changed"
    assert dump_database() == original_dump


def test_late_run_does_not_block_the_next_payday(parent_client, child, set_time):
    set_time("2027-01-18 09:00")
    set_tokens(child, 100)
    run_payday(parent_client)
    set_tokens(child, 50)

    set_time("2027-01-22 00:00")

    assert run_payday(parent_client).json["weekOf"] == "2027-01-22"


def test_changing_the_weekday_does_not_allow_an_early_run(parent_client, family, child, set_time):
    set_time("2027-01-15 09:00")
    set_tokens(child, 100)
    run_payday(parent_client)
    family.payday_weekday = 5
    set_tokens(child, 50)

    set_time("2027-01-16 09:00")

    assert run_payday(parent_client).json["code"] == "payday_already_ran"


def test_pending_completion_stays_pending_after_a_run(parent_client, child):
    create_completion(child)
    set_tokens(child, 100)

    run_payday(parent_client)

    assert parent_client.get("/payday/preview").json["pendingChoreCount"] == 1


def test_paid_approval_cannot_be_undone(parent_client, child):
    completion = create_completion(child, tokens=20)
    approve_completion(parent_client, completion.id)
    run_payday(parent_client)

    response = undo_decision(parent_client, completion.id)

    assert response.status_code == 409
    assert (child.tokens, child.savings, child.everyday) == (0, 20, 180)


def test_past_runs_are_listed_newest_first(parent_client, child, set_time):
    for day, token_count in [(15, 100), (22, 50)]:
        set_time(f"2027-01-{day} 09:00")
        set_tokens(child, token_count)
        run_payday(parent_client)

    runs = parent_client.get("/payday/runs").json["items"]

    assert [run["total"] for run in runs] == [500, 1000]


def test_deleting_a_child_removes_only_their_line(parent_client, family, child):
    sibling_id = create_child(family, name="Theo", tokens=30).id
    set_tokens(child, 100)
    run_payday(parent_client)

    db.session.execute(delete(Child).where(Child.id == sibling_id))

    [run] = parent_client.get("/payday/runs").json["items"]
    assert [line["childId"] for line in run["lines"]] == [str(child.id)]


@pytest.mark.parametrize("path", ["/payday/preview", "/payday/runs"])
def test_screen_request_runs_three_statements(path, parent_client, family, child):
    create_child(family, name="Theo", tokens=30)
    set_tokens(child, 100)
    run_payday(parent_client)

    with record_statements() as statements:
        parent_client.get(path)

    assert len(statements) == 3
