from datetime import datetime
from typing import Annotated

from pydantic import Field

from pennyglow.api.schemas import RequestSchema, Schema
from pennyglow.families.models import SubscriptionStatus
from pennyglow.subscriptions.models import Store


class PurchaseRequest(RequestSchema):
    store: Store
    reference: Annotated[
        str,
        Field(
            min_length=1,
            max_length=1000,
            description="The App Store's transaction id or Google Play's purchase token",
        ),
    ]


class PurchaseSummary(Schema):
    store: Store
    product_id: str
    will_renew: bool
    expires_at: datetime


class SubscriptionResponse(Schema):
    status: SubscriptionStatus
    trial_days_left: int
    purchase: PurchaseSummary | None
    deletion_scheduled_at: datetime | None
    configured_stores: list[Store]
