import uuid
from datetime import timedelta

import pytest
from celery import Celery
from redis import Redis

from pennyglow.database import db
from pennyglow.jobs.models import OutboxJob
from pennyglow.jobs.outbox import (
    DUE_JOB_BATCH_SIZE,
    MAX_MAIL_FAILURE_COUNT,
    _handlers,
    enqueue_job,
    list_due_job_ids,
    register_job,
)
from pennyglow.jobs.queues import JOB_ROUTES, JobQueue
from pennyglow.jobs.worker import count_queued_messages, dispatch_due_jobs, dispatch_periodic_jobs
from pennyglow.media.jobs import delete_child_directory
from pennyglow.wellbeing.delivery import send_alert_push
from tests.support import run_due_jobs

DELAY = timedelta(seconds=1)  # A delayed job reaches the broker only through dispatch_due_jobs.


@register_job
def raise_error():
    raise OSError("connection refused")


@pytest.fixture(autouse=True)
def clear_broker(services, settings):
    services[Celery].control.purge()
    for key in services[Redis].scan_iter(f"{settings.redis_namespace}periodic_job:*"):
        services[Redis].delete(key)


def test_due_job_is_not_queued_again_while_it_waits(set_time):
    enqueue_job(delete_child_directory, uuid.uuid4(), delay=DELAY)
    set_time("2027-01-11 12:01")

    dispatch_due_jobs()
    dispatch_due_jobs()

    assert count_queued_messages(JobQueue.BULK) == 1


def test_bulk_backlog_does_not_hide_an_urgent_job(set_time):
    for _ in range(DUE_JOB_BATCH_SIZE):
        enqueue_job(delete_child_directory, uuid.uuid4(), delay=DELAY)
    enqueue_job(send_alert_push, uuid.uuid4(), uuid.uuid4(), delay=2 * DELAY)
    set_time("2027-01-11 12:01")

    assert len(list_due_job_ids(JobQueue.URGENT)) == 1


def test_periodic_jobs_are_sent_once_per_interval():
    dispatch_periodic_jobs()
    first_count = count_queued_messages(JobQueue.BULK)

    dispatch_periodic_jobs()

    assert count_queued_messages(JobQueue.BULK) == first_count > 0


@pytest.mark.parametrize(("queue", "is_kept"), [(JobQueue.MAIL, False), (JobQueue.BULK, True)])
def test_only_mail_is_abandoned(monkeypatch, queue, is_kept):
    monkeypatch.setitem(JOB_ROUTES, "raise_error", queue)
    enqueue_job(raise_error)
    db.session.query(OutboxJob).update({"failure_count": MAX_MAIL_FAILURE_COUNT - 1})

    run_due_jobs()

    assert db.session.query(OutboxJob).count() == is_kept


def test_every_route_names_a_job():
    assert JOB_ROUTES.keys() <= _handlers.keys()
