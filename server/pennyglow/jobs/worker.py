"""The Celery application: runs outbox jobs and periodic jobs inside the Flask app's context."""

import uuid
from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask

from pennyglow.database import db
from pennyglow.jobs.outbox import RUN_JOB_TASK, list_due_job_ids, run_job
from pennyglow.services import get_service
from pennyglow.settings import Settings

JOB_TIMEOUT_SECONDS = 60
PERIODIC_JOB_TIMEOUT_SECONDS = 3600
DISPATCH_INTERVAL = timedelta(seconds=3)

PeriodicJob = Callable[[], None]

_periodic_jobs: dict[str, tuple[PeriodicJob, timedelta]] = {}


def register_periodic_job(interval: timedelta) -> Callable[[PeriodicJob], PeriodicJob]:
    """Run a job once per interval. It must find its own due work, since a run can be skipped."""

    def register_handler(handler: PeriodicJob) -> PeriodicJob:
        _periodic_jobs[handler.__name__] = (handler, interval)
        return handler

    return register_handler


@register_periodic_job(DISPATCH_INTERVAL)
def dispatch_due_jobs() -> None:
    """Hand the broker the retries, the delayed jobs and any job whose message it lost."""
    for job_id in list_due_job_ids():
        get_service(Celery).send_task(RUN_JOB_TASK, [str(job_id)])


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("pennyglow", broker=settings.redis_url, set_as_current=False)

    def run_outbox_job(job_id: str) -> None:
        with app.app_context():
            run_job(uuid.UUID(job_id))

    def run_periodic_job(name: str) -> None:
        with app.app_context():
            _periodic_jobs[name][0]()
            db.session.commit()

    celery.task(
        run_outbox_job, name=RUN_JOB_TASK, shared=False, soft_time_limit=JOB_TIMEOUT_SECONDS
    )
    periodic_task = celery.task(
        run_periodic_job, shared=False, soft_time_limit=PERIODIC_JOB_TIMEOUT_SECONDS
    )
    celery.conf.update(
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        broker_transport_options={"global_keyprefix": settings.redis_namespace},
        beat_schedule={
            name: {
                "task": periodic_task.name,
                "args": [name],
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, (_, interval) in _periodic_jobs.items()
        },
    )
    return celery
