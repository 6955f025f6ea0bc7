"""A family that uses the cluster as the app does: over HTTP and sockets, with retries."""

import io
import itertools
import json
import re
import time
import uuid
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from functools import partial

import httpx
from PIL import Image
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.faults.cluster import API_PORTS
from tests.faults.processes import WAIT_TIMEOUT_SECONDS, wait_until

REQUEST_TIMEOUT_SECONDS = 15  # The same as the app's.
RETRY_DELAY_SECONDS = 0.3
PIN = "4821"
FAMILY_SETTINGS = {
    "name": "The Okafors",
    "timeZone": "UTC",
    "country": "GB",
    "currency": "GBP",
    "paydayWeekday": 4,
    "autoSavePercent": 20,
    "rateTokenCount": 10,
    "rateAmount": 100,
}
URGENT_TEXT = "I want to kill myself"

family_numbers = itertools.count(1)
http_client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)


def create_id():
    return str(uuid.uuid4())


def receive_event(socket, event_type):
    """Return the data of the next event of event_type, skipping others."""
    while (frame := json.loads(socket.recv(WAIT_TIMEOUT_SECONDS)))["type"] != event_type:
        assert frame["type"] != "error", frame
    return frame["data"]


def send_urgent_message(socket, message_id):
    data = {"id": message_id, "text": URGENT_TEXT}
    socket.send(json.dumps({"type": "compass.send", "data": data}))


class DeviceClient:
    """Alternates between the API processes, like a load balancer."""

    def __init__(self, client_address, access_token=""):
        self._access_token = access_token
        self._headers = {"X-Forwarded-For": client_address}
        if access_token:
            self._headers["Authorization"] = f"Bearer {access_token}"
        self._ports = itertools.cycle(API_PORTS)

    def send_attempt(self, method, path, **options):
        url = f"http://127.0.0.1:{next(self._ports)}{path}"
        return http_client.request(method, url, headers=self._headers, **options)

    def send_request(self, method, path, /, **body):
        """Repeat the request while the server is unavailable, and return the successful body."""

        def try_request():
            try:
                response = self.send_attempt(method, path, json=body or None)
                if response.status_code != 503:
                    return response
            except httpx.TransportError:
                pass
            time.sleep(RETRY_DELAY_SECONDS)
            return None

        response = wait_until(try_request, f"{method} {path} is answered")
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    def create_record(self, path, /, **body):
        record_id = create_id()
        self.send_request("POST", path, id=record_id, **body)
        return record_id

    @contextmanager
    def open_socket(self, port):
        subprotocols = ["pennyglow", self._access_token]
        url = f"ws://127.0.0.1:{port}/socket"
        with connect(url, subprotocols=subprotocols, proxy=None, close_timeout=0.1) as socket:
            receive_event(socket, "ready")
            yield socket


class FamilyClient:
    """Signs a parent up, gives consent and pairs one child."""

    def __init__(self, smtp):
        number = next(family_numbers)
        self.email = f"parent{number}@example.com"
        self.child_id = create_id()
        self._smtp = smtp
        create_device = partial(DeviceClient, f"127.0.1.{number}")
        anonymous = create_device()

        anonymous.send_request("POST", "/auth/sign-up-code", email=self.email)
        account = {"email": self.email, "password": "a long password", "displayName": "Ada"}
        tokens = anonymous.send_request(
            "POST", "/auth/sign-up", **account, deviceName="Phone", code=self._wait_for_code(0)
        )
        self.parent = create_device(tokens["accessToken"])
        birth_year = datetime.now(UTC).year - 10
        child = {"id": self.child_id, "name": "Maya", "birthYear": birth_year, "avatar": "fox"}
        self.parent.send_request(
            "POST", "/family", settings=FAMILY_SETTINGS, children=[child | {"pin": PIN}]
        )
        self.parent.send_request("POST", "/consent/code")
        self.parent.send_request("POST", "/consent", code=self._wait_for_code(1))
        self.parent.send_request("PUT", "/push-token", token=f"ios:{number}")
        self.parent_device_id = self.parent.send_request("GET", "/session")["deviceId"]

        code = self.parent.send_request("POST", "/pair/code", childId=self.child_id)["code"]
        tokens = anonymous.send_request("POST", "/pair/claim", code=code, pin=PIN)
        self.child = create_device(tokens["accessToken"])
        self.child.send_request("PUT", "/compass/agreement")

    def complete_chore(self, token_count):
        """Create a chore, complete it and approve it. Returns the completion's id."""
        chore_id = self.parent.create_record(
            "/chores", childIds=[self.child_id], title="Feed Biscuit", tokens=token_count
        )
        today = str(datetime.now(UTC).date())
        completion_id = self.child.create_record("/completions", choreId=chore_id, date=today)
        self.parent.send_request("POST", f"/completions/{completion_id}/approve", note="Well done")
        return completion_id

    def build_payday_request(self):
        lines = self.parent.send_request("GET", "/payday/preview")["lines"]
        return {"id": create_id(), "method": "cash", "lines": lines}

    def get_balances(self):
        page = self.child.send_request("GET", f"/children/{self.child_id}/bank")
        return page["summary"]["everyday"], page["summary"]["savings"]

    def upload_photo(self, photo_id):
        output = io.BytesIO()
        Image.linear_gradient("L").save(output, "JPEG")
        form = {"id": photo_id, "context": "memory"}
        files = {"file": ("photo.jpg", output.getvalue())}
        return self.child.send_attempt("POST", "/media", data=form, files=files)

    def create_alert(self):
        """Send an urgent message, and resend it if the socket closes first."""
        message_id = create_id()

        def try_message():
            with suppress(ConnectionClosed), self.child.open_socket(API_PORTS[0]) as socket:
                send_urgent_message(socket, message_id)
                return receive_event(socket, "compass.reply")
            return None

        assert wait_until(try_message, "Compass replies")["reply"]["riskLevel"] == "urgent"

    def _wait_for_code(self, index):
        messages = wait_until(
            lambda: self._smtp.list_messages(self.email, "code")[index:], "the code arrives"
        )
        return re.search(r"\d{6}", messages[0]["Subject"]).group()
