"""An SMTP relay on loopback that requires STARTTLS and a login."""

import asyncio
import ssl
import subprocess
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

USERNAME = "pennyglow"
PASSWORD = "smtp-password"


def create_certificate(path):
    """Write a self-signed certificate for 127.0.0.1 and its key to path."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=relay "
        "-addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(
        [*command.split(), "-keyout", path, "-out", path], check=True, capture_output=True
    )
    return path


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (USERNAME.encode(), PASSWORD.encode()))


class SmtpServer:
    def __init__(self, port, certificate_path):
        self.port = port
        self.certificate_path = certificate_path
        self.messages = []
        self.is_stalled = False
        self.stalled_recipients = []
        self._controller = None

    def start(self):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(self.certificate_path)
        self._controller = Controller(
            self,
            hostname="127.0.0.1",
            port=self.port,
            tls_context=tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=authenticate_login,
        )
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    def list_messages(self, recipient, subject_part):
        return [
            message
            for message in self.messages
            if message["To"] == recipient and subject_part in message["Subject"]
        ]

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  Named by aiosmtpd.
        if self.is_stalled:
            self.stalled_recipients += envelope.rcpt_tos
        while self.is_stalled:  # aiosmtpd cancels this if the client disconnects.
            await asyncio.sleep(0.1)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
