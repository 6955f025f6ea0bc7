"""The Celery application: runs outbox jobs and periodic jobs inside the Flask app's context."""

import uuid
from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask
from redis import Redis

from pennyglow.database import db
from pennyglow.jobs.outbox import RUN_JOB_TASK, list_due_job_ids, run_job
from pennyglow.jobs.queues import JobQueue
from pennyglow.services import get_service
from pennyglow.settings import REDIS_SOCKET_OPTIONS, Settings

DISPATCH_TASK = "dispatch_jobs"
RUN_PERIODIC_JOB_TASK = "run_periodic_job"
JOB_TIMEOUT_SECONDS = 60
PERIODIC_JOB_TIMEOUT_SECONDS = 3600
DISPATCH_INTERVAL_SECONDS = 3

PeriodicJob = Callable[[], None]

_periodic_jobs: dict[str, tuple[PeriodicJob, timedelta]] = {}


def register_periodic_job(interval: timedelta) -> Callable[[PeriodicJob], PeriodicJob]:
    """Run a job once per interval. It must find its own due work, since a run can be skipped."""

    def register_handler(handler: PeriodicJob) -> PeriodicJob:
        _periodic_jobs[handler.__name__] = (handler, interval)
        return handler

    return register_handler


def dispatch_due_jobs() -> None:
    """Hand the broker the retries, the delayed jobs and any job whose message it lost."""
    for queue in JobQueue:
        # A waiting message is usually that of a due job, which must not be queued once per call.
        if count_queued_messages(queue) == 0:
            for job_id in list_due_job_ids(queue):
                get_service(Celery).send_task(RUN_JOB_TASK, [str(job_id)], queue=queue.value)


def dispatch_periodic_jobs() -> None:
    """Send each job whose interval has passed.

    An expiring Redis key times each interval, so a scheduler may restart or run more than once.
    """
    for name, (_, interval) in _periodic_jobs.items():
        key = f"{get_service(Settings).redis_namespace}periodic_job:{name}"
        if get_service(Redis).set(key, 1, nx=True, ex=interval):
            get_service(Celery).send_task(
                RUN_PERIODIC_JOB_TASK, [name], expires=interval.total_seconds()
            )


def count_queued_messages(queue: JobQueue) -> int:
    with get_service(Celery).pool.acquire(block=True) as connection:
        return int(connection.default_channel.queue_declare(queue.value).message_count)


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("pennyglow", broker=settings.redis_url, set_as_current=False)

    def dispatch_jobs() -> None:
        with app.app_context():
            dispatch_due_jobs()
            dispatch_periodic_jobs()

    def run_outbox_job(job_id: str) -> None:
        with app.app_context():
            run_job(uuid.UUID(job_id))

    def run_periodic_job(name: str) -> None:
        with app.app_context():
            _periodic_jobs[name][0]()
            db.session.commit()

    for name, function, timeout_seconds in (
        (DISPATCH_TASK, dispatch_jobs, JOB_TIMEOUT_SECONDS),
        (RUN_JOB_TASK, run_outbox_job, JOB_TIMEOUT_SECONDS),
        (RUN_PERIODIC_JOB_TASK, run_periodic_job, PERIODIC_JOB_TIMEOUT_SECONDS),
    ):
        celery.task(function, name=name, shared=False, soft_time_limit=timeout_seconds)
    celery.conf.update(
        task_queues={queue.value: {"routing_key": queue.value} for queue in JobQueue},
        task_default_queue=JobQueue.BULK.value,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_namespace,
            # Applies to publishing: a request must not wait for the broker to return.
            "max_retries": 0,
            **REDIS_SOCKET_OPTIONS,
        },
        beat_schedule={
            DISPATCH_TASK: {
                "task": DISPATCH_TASK,
                "schedule": DISPATCH_INTERVAL_SECONDS,
                "options": {"queue": JobQueue.URGENT.value, "expires": JOB_TIMEOUT_SECONDS},
            }
        },
    )
    return celery
