"""Background jobs, stored in the transaction that causes them and retried until they succeed."""

import uuid
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

import structlog
from celery import Celery
from sqlalchemy import delete, select, update

from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.jobs.models import OutboxJob
from pennyglow.jobs.queues import JOB_ROUTES, JobQueue, get_job_queue
from pennyglow.services import get_service
from pennyglow.transactions import run_after_commit

RUN_JOB_TASK = "run_job"
MAX_RETRY_DELAY_SECONDS = 300
MAX_MAIL_FAILURE_COUNT = 1000  # About three and a half days.
DUE_JOB_BATCH_SIZE = 500

Handler = TypeVar("Handler", bound=Callable[..., None])

logger = structlog.get_logger()
_handlers: dict[str, Callable[..., None]] = {}


def register_job(handler: Handler) -> Handler:
    """Register a job, whose parameters are UUIDs. It may run twice, or after its rows are gone."""
    _handlers[handler.__name__] = handler
    return handler


def enqueue_job(
    handler: Callable[..., None],
    *record_ids: uuid.UUID,
    delay: timedelta = timedelta(),
    child_id: uuid.UUID | None = None,
) -> None:
    """Run handler(*record_ids) after the commit. Deleting the child child_id cancels the job."""
    job = OutboxJob(
        id=uuid.uuid4(),
        name=handler.__name__,
        arguments=[str(record_id) for record_id in record_ids],
        child_id=child_id,
        run_at=get_current_time() + delay,
    )
    db.session.add(job)
    if not delay:
        celery, queue = get_service(Celery), get_job_queue(job.name)
        run_after_commit(
            lambda: celery.send_task(RUN_JOB_TASK, [str(job.id)], queue=queue.value, retry=False)
        )


def list_due_job_ids(queue: JobQueue | None = None) -> list[uuid.UUID]:
    """Return the oldest due jobs of queue, or of every queue."""
    statement = select(OutboxJob.id).where(OutboxJob.run_at <= get_current_time())
    if queue is JobQueue.BULK:
        statement = statement.where(OutboxJob.name.not_in(JOB_ROUTES))
    elif queue:
        names = [name for name in JOB_ROUTES if JOB_ROUTES[name] is queue]
        statement = statement.where(OutboxJob.name.in_(names))
    return list(db.session.scalars(statement.order_by(OutboxJob.run_at).limit(DUE_JOB_BATCH_SIZE)))


def run_job(job_id: uuid.UUID) -> None:
    """Run a due job under a row lock, which excludes other workers and ends if this one dies."""
    job = db.session.scalar(
        select(OutboxJob)
        .where(OutboxJob.id == job_id, OutboxJob.run_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    if job is None:
        return
    name, failure_count = job.name, job.failure_count + 1
    try:
        db.session.delete(job)
        _handlers[name](*map(uuid.UUID, job.arguments))
        db.session.commit()
    except Exception:
        db.session.rollback()
        logger.exception("job_failed", job=name, job_id=str(job_id), failure_count=failure_count)
        # An address can be refused permanently. Other jobs, such as deletions, must not be dropped.
        if get_job_queue(name) is JobQueue.MAIL and failure_count >= MAX_MAIL_FAILURE_COUNT:
            logger.error("job_abandoned", job=name, job_id=str(job_id))
            db.session.execute(delete(OutboxJob).where(OutboxJob.id == job_id))
        else:
            _schedule_retry(job_id, failure_count)
        db.session.commit()


def _schedule_retry(job_id: uuid.UUID, failure_count: int) -> None:
    retry_delay = timedelta(seconds=min(2**failure_count, MAX_RETRY_DELAY_SECONDS))
    db.session.execute(
        update(OutboxJob)
        .where(OutboxJob.id == job_id)
        .values(failure_count=failure_count, run_at=get_current_time() + retry_delay)
    )
