import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 20


class Mailer(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text, or raise. Call it from a job, which retries it."""


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        single_line_subject = " ".join(subject.split())
        message = Message(single_line_subject, recipients=[recipient], body=body)
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
