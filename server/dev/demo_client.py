"""Calls the API in-process as one person, so that demo data obeys every rule of the product."""

import io
import uuid
from typing import Any

from flask import Flask

from pennyglow.accounts.devices import issue_tokens
from pennyglow.accounts.models import Device
from pennyglow.database import db


class DemoClient:
    def __init__(self, app: Flask, device: Device) -> None:
        self._app = app
        with app.app_context():
            db.session.add(device)
            db.session.commit()
            self._device_id = device.id

    def send_request(self, method: str, path: str, /, **body: object) -> Any:
        return self._open_path(method, path, json=body)

    def create_record(self, path: str, /, **body: object) -> str:
        """POST body with a new id, and return that id."""
        record_id = str(uuid.uuid4())
        self.send_request("POST", path, id=record_id, **body)
        return record_id

    def upload_photo(self, context: str, png: bytes) -> str:
        """Upload png with a new id, and return that id."""
        photo_id = str(uuid.uuid4())
        form = {"id": photo_id, "context": context, "file": (io.BytesIO(png), "photo.png")}
        self._open_path("POST", "/media", data=form)
        return photo_id

    def _open_path(self, method: str, path: str, **content: Any) -> Any:
        with self._app.app_context():
            tokens = issue_tokens(db.session.get_one(Device, self._device_id))
        headers = {"Authorization": f"Bearer {tokens.access_token}"}
        response = self._app.test_client().open(path, method=method, headers=headers, **content)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.get_json(silent=True) if response.data else None
