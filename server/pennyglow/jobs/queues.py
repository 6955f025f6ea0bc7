"""The Celery queues. Each has its own workers, so that a backlog in one delays no other."""

import enum


class JobQueue(enum.StrEnum):
    URGENT = "urgent"
    MAIL = "mail"
    BULK = "bulk"


JOB_ROUTES = {
    "retry_classification": JobQueue.URGENT,
    "send_alert_push": JobQueue.URGENT,
    "send_alert_email": JobQueue.MAIL,
    "send_consent_confirmation": JobQueue.MAIL,
    "send_deletion_warning": JobQueue.MAIL,
    "send_email_code": JobQueue.MAIL,
    "send_password_change_notice": JobQueue.MAIL,
}


def get_job_queue(job_name: str) -> JobQueue:
    return JOB_ROUTES.get(job_name, JobQueue.BULK)
