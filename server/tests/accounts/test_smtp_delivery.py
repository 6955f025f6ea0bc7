"""Account emails through the production mailer and a real SMTP server on a local port."""

import re
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from pennyglow.notifications.mail import Mailer, SmtpMailer
from tests.factories.accounts import PASSWORD
from tests.support import run_due_jobs


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  Named by aiosmtpd.
        if self.reply == "250 OK":
            self.envelopes.append(envelope)
        return self.reply

    def read_message(self):
        run_due_jobs()
        return message_from_bytes(self.envelopes[-1].content, policy=policy.default)

    def read_code(self):
        return re.search(r"Your code is ([\d ]+)", self.read_message().get_content())[1]


@pytest.fixture
def inbox(app, services, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(Inbox(), hostname="127.0.0.1", port=port)
    controller.start()
    monkeypatch.setattr(app.extensions["mail"], "server", "127.0.0.1")
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    services[Mailer] = SmtpMailer()
    yield controller.handler
    controller.stop()


def test_emailed_code_resets_password(inbox, parent, anonymous_client):
    anonymous_client.post("/auth/password-reset-code", json={"email": parent.auth_subject})
    body = {"email": parent.auth_subject, "password": PASSWORD, "deviceName": "Phone"}

    response = anonymous_client.post(
        "/auth/password-reset", json=body | {"code": inbox.read_code()}
    )

    assert response.status_code == 200


def test_emailed_code_accepts_invitation(inbox, parent_client, anonymous_client):
    parent_client.post("/invitations", json={"email": "ben@example.com"})
    body = {"email": "ben@example.com", "code": inbox.read_code(), "password": PASSWORD}

    response = anonymous_client.post(
        "/auth/accept-invitation", json=body | {"displayName": "Ben", "deviceName": "Phone"}
    )

    assert response.status_code == 201


def test_family_name_stays_text_in_an_invitation(inbox, family, parent_client):
    family.name = "Zoë’s\r\nBcc: eve@example.com"
    parent_client.post("/invitations", json={"email": "ben@example.com"})

    message = inbox.read_message()

    assert inbox.envelopes[-1].rcpt_tos == ["ben@example.com"]
    assert "Zoë’s" in message.get_content()


def test_refused_email_is_retried(inbox, parent_client, set_time):
    inbox.reply = "451 Try again later"
    parent_client.post("/invitations", json={"email": "ben@example.com"})
    run_due_jobs()
    inbox.reply = "250 OK"
    set_time("2027-01-11 12:01")

    assert inbox.read_message()["To"] == "ben@example.com"
