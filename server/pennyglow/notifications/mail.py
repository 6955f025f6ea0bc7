from typing import Protocol

from flask import current_app
from flask_mail import Message


class Mailer(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text, or raise. Call it from a job, which retries it."""


class SmtpMailer:
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        single_line_subject = " ".join(subject.split())
        message = Message(single_line_subject, recipients=[recipient], body=body)
        current_app.extensions["mail"].send(message)
