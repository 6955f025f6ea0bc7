"""Stand-ins that record mail and pushes instead of sending them."""

import json
import uuid
from pathlib import Path


class MessageRecorder:
    """Keeps messages in memory. With log_path, also prints them and appends them as JSON Lines."""

    def __init__(self, log_path: Path | None = None) -> None:
        self.messages: list[dict[str, object]] = []
        self._log_path = log_path

    def _record_message(self, **message: object) -> None:
        self.messages.append(message)
        if self._log_path:
            line = json.dumps(message, ensure_ascii=False, default=str)
            print(line, flush=True)
            with self._log_path.open("a", encoding="utf-8") as log_file:
                log_file.write(line + "\n")


class ConsoleMailer(MessageRecorder):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        self._record_message(recipient=recipient, subject=subject, body=body)


class FakePushSender(MessageRecorder):
    def send_notification(
        self, device_id: uuid.UUID, title: str, body: str, data: dict[str, str]
    ) -> None:
        self._record_message(device_id=device_id, title=title, body=body, data=data)
