import uuid
from datetime import datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import Field, field_validator

from pennyglow.api.schemas import Pin, PositiveAmount, RequestSchema, Schema, limit_text
from pennyglow.families.models import Avatar

MAX_CHILD_COUNT = 12

list_time_zones = cache(available_timezones)


class FamilySettingsRequest(RequestSchema):
    name: Annotated[str, limit_text(60)]
    time_zone: Annotated[str, Field(max_length=64, examples=["Europe/London"])]
    country: Annotated[str, Field(pattern="^[A-Z]{2}$", examples=["GB"])]
    currency: Annotated[str, Field(pattern="^[A-Z]{3}$", examples=["GBP"])]
    payday_weekday: Annotated[int, Field(ge=0, le=6, description="0 is Monday")]
    auto_save_percent: Annotated[int, Field(ge=0, le=50)]
    rate_token_count: Annotated[int, Field(ge=1, le=1000)]
    rate_amount: PositiveAmount

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in list_time_zones():
            raise ValueError("time zone is not an IANA name")
        return time_zone

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError("currency is not an ISO 4217 code")
        return currency


class ChildProfileRequest(RequestSchema):
    name: Annotated[str, limit_text(30)]
    birth_year: Annotated[int, Field(ge=2000, le=2200)]
    avatar: Avatar


class NewChildRequest(ChildProfileRequest):
    id: uuid.UUID
    pin: Pin


class CompassAccessRequest(RequestSchema):
    is_enabled: bool


class ChildSummary(Schema):
    id: uuid.UUID
    name: str
    avatar: Avatar


class ChildProfile(ChildSummary):
    birth_year: int
    is_compass_enabled: bool


class FamilyResponse(Schema):
    id: uuid.UUID
    name: str
    time_zone: str
    country: str
    currency: str
    currency_decimals: int
    is_currency_locked: bool
    payday_weekday: int
    auto_save_percent: int
    rate_token_count: int
    rate_amount: int
    trial_ends_at: datetime
    is_lapsed: bool
    consented_at: datetime | None
    private_mode: bool
    private_key_id: str | None
    children: list[ChildProfile]
