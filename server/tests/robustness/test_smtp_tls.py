import socket
import ssl

import pytest

from pennyglow.notifications.mail import SmtpMailer
from tests.faults.smtp_server import PASSWORD, USERNAME, SmtpServer, create_certificate


@pytest.fixture
def smtp(app, monkeypatch, tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    mail_settings = {"server": "127.0.0.1", "port": port, "use_tls": True}
    for name, value in (mail_settings | {"username": USERNAME, "password": PASSWORD}).items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    server = SmtpServer(port, create_certificate(tmp_path / "smtp.pem"))
    server.start()
    yield server
    server.stop()


def test_trusted_relay_receives_the_email(smtp, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(smtp.certificate_path))

    SmtpMailer().send_email("ada@example.com", "Hello", "Body")

    assert len(smtp.list_messages("ada@example.com", "Hello")) == 1


def test_untrusted_certificate_is_refused(smtp):
    with pytest.raises(ssl.SSLCertVerificationError):
        SmtpMailer().send_email("ada@example.com", "Hello", "Body")
