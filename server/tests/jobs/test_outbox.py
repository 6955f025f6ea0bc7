import uuid
from datetime import timedelta

import pytest
from flask import current_app

from pennyglow.database import db
from pennyglow.jobs.outbox import enqueue_job, list_due_job_ids, register_job, run_job
from tests.support import run_concurrently, run_due_jobs

RECORD_ID = uuid.uuid4()

calls = []
pending_errors = []


@register_job
def record_call(record_id):
    if pending_errors:
        raise pending_errors.pop()
    calls.append(record_id)


@pytest.fixture(autouse=True)
def clear_calls():
    calls.clear()
    pending_errors.clear()


def test_committed_job_runs_once():
    enqueue_job(record_call, RECORD_ID)

    run_due_jobs()
    run_due_jobs()

    assert calls == [RECORD_ID]


def test_job_of_rolled_back_transaction_never_runs():
    enqueue_job(record_call, RECORD_ID)
    db.session.rollback()

    run_due_jobs()

    assert calls == []


def test_delayed_job_is_not_due():
    enqueue_job(record_call, RECORD_ID, delay=timedelta(hours=1))

    run_due_jobs()

    assert calls == []


def test_failed_job_is_retried_later(set_time):
    pending_errors.append(OSError("connection refused"))
    enqueue_job(record_call, RECORD_ID)
    run_due_jobs()

    set_time("2027-01-11 12:10")
    run_due_jobs()

    assert (pending_errors, calls) == ([], [RECORD_ID])


def test_two_workers_run_a_job_once():
    enqueue_job(record_call, RECORD_ID)
    [job_id] = list_due_job_ids()
    app = current_app._get_current_object()

    def run_worker():
        with app.app_context():
            run_job(job_id)

    run_concurrently(run_worker, run_worker)

    assert calls == [RECORD_ID]
