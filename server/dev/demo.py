"""The demo family: four weeks lived through the API with the clock moved back."""

import random
import uuid
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import time_machine
from flask import Flask
from sqlalchemy import select
from structlog.testing import capture_logs

from dev import demo_content as content
from dev.demo_business import create_business_records
from dev.demo_client import DemoClient
from pennyglow.accounts.models import Device, Parent
from pennyglow.clock import get_current_time
from pennyglow.compass.answering import answer_message
from pennyglow.compass.schemas import CompassSendEvent
from pennyglow.compass.service import record_agreement
from pennyglow.compass.weekly_snapshots import create_due_snapshots
from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.families.schemas import FamilySettingsRequest, NewChildRequest
from pennyglow.families.service import TRIAL_DURATION, create_child, create_family
from pennyglow.hashing import hash_password

EMAIL = "ada@example.com"
PASSWORD = "pennyglow-demo"
PIN = "1234"
HISTORY_DAY_COUNT = 28
COMPLETION_RATE = 0.85
FRIDAY = 4
ZONE = ZoneInfo("Europe/London")


def seed_demo_family(app: Flask) -> None:
    """Create the demo family unless it exists, and restart its trial."""
    with app.app_context():
        is_seeded = _find_demo_family() is not None
    if not is_seeded:
        print("Creating the demo family…", flush=True)
        with capture_logs():
            _live_through_history(app)
    with app.app_context():
        if family := _find_demo_family():
            family.trial_ends_at = get_current_time() + TRIAL_DURATION
        db.session.commit()
    print(f"Demo parent: {EMAIL}, password {PASSWORD}. Children's PIN: {PIN}.")


def _find_demo_family() -> Family | None:
    return db.session.scalar(select(Family).join(Parent).where(Parent.auth_subject == EMAIL))


def _live_through_history(app: Flask) -> None:
    now = get_current_time().astimezone(ZONE)
    dates = [now.date() - timedelta(offset) for offset in range(HISTORY_DAY_COUNT, 0, -1)]
    with time_machine.travel(datetime.combine(dates[0], time(17), ZONE)) as traveller:
        family = DemoFamily(app, now)
        for day_index, day in enumerate(dates):
            traveller.move_to(datetime.combine(day, time(18), ZONE))
            family.live_through_day(day_index, day)
    family.leave_items_waiting(now.date())


class DemoFamily:
    def __init__(self, app: Flask, now: datetime) -> None:
        self._app = app
        self._random = random.Random(1)
        parent_id, self._child_ids = self._create_accounts(now)
        self._parent = DemoClient(app, Device(parent_id=parent_id, name="Ada’s phone"))
        self._children = {
            name: DemoClient(app, Device(child_id=child_id, name="Family tablet"))
            for name, child_id in self._child_ids.items()
        }
        for names, chore in content.CHORES:
            child_ids = [self._child_ids[name] for name in names]
            self._parent.create_record("/chores", childIds=child_ids, **chore)

    def live_through_day(self, day_index: int, day: date) -> None:
        for child in self._children.values():
            for index, chore_id in enumerate(self._list_open_chore_ids(child)):
                if index == 0 or self._random.random() < COMPLETION_RATE:
                    completion_id = child.create_record(
                        "/completions", choreId=chore_id, date=str(day)
                    )
                    self._parent.send_request("POST", f"/completions/{completion_id}/approve")
        # The current Payday week is left open, so that Payday can be tried on any day.
        if day.weekday() == FRIDAY and day_index <= HISTORY_DAY_COUNT - 7:
            lines = self._parent.send_request("GET", "/payday/preview")["lines"]
            self._parent.create_record("/payday/runs", method="cash", lines=lines)
        for name, action, body in content.MONEY_EVENTS.get(day_index, []):
            self._parent.create_record(f"/children/{self._child_ids[name]}/{action}", **body)
        if memory := content.MEMORIES.get(day_index):
            self._children["Maya"].create_record("/memories", date=str(day), **memory)
        create_business_records(self._parent, self._children["Maya"], day_index, day)
        self._talk_to_compass(day_index)

    def _talk_to_compass(self, day_index: int) -> None:
        with self._app.app_context():
            for name, text in content.COMPASS_MESSAGES.get(day_index, []):
                child = db.session.get_one(Child, self._child_ids[name])
                answer_message(child, CompassSendEvent(id=uuid.uuid4(), text=text))
            create_due_snapshots()
            db.session.commit()

    def leave_items_waiting(self, today: date) -> None:
        for child in self._children.values():
            groups = child.send_request("GET", "/celebrations")["groups"]
            ids = [item["id"] for group in groups for item in group["celebrations"]]
            child.send_request("POST", "/celebrations/seen", celebrationIds=ids)
            chore_id = self._list_open_chore_ids(child)[0]
            child.create_record("/completions", choreId=chore_id, date=str(today))

    def _create_accounts(self, now: datetime) -> tuple[uuid.UUID, dict[str, uuid.UUID]]:
        with self._app.app_context():
            family = create_family(FamilySettingsRequest.model_validate(content.FAMILY))
            family.consented_at = get_current_time()
            family.trial_ends_at = now + TRIAL_DURATION
            for name, age, avatar in content.CHILDREN:
                request = NewChildRequest(
                    id=uuid.uuid4(), name=name, birth_year=now.year - age, avatar=avatar, pin=PIN
                )
                record_agreement(create_child(family, request))
            parent = Parent(
                family_id=family.id,
                auth_subject=EMAIL,
                password_hash=hash_password(PASSWORD),
                display_name="Ada",
            )
            db.session.add(parent)
            db.session.commit()
            return parent.id, {child.name: child.id for child in family.children}

    def _list_open_chore_ids(self, child: DemoClient) -> list[str]:
        occurrences = child.send_request("GET", "/home/child")["agenda"]["occurrences"]
        return [item["chore"]["id"] for item in occurrences if item["state"] == "open"]
