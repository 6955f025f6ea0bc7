"""The conditions under which Compass refuses a message that is known not to be urgent."""

from datetime import timedelta

from sqlalchemy import func, select

from pennyglow.api.errors import ApiError, SubscriptionLapsedError
from pennyglow.clock import get_current_time
from pennyglow.compass.models import CompassAgreement, CompassMessage
from pennyglow.compass.replies.interface import MessageSender
from pennyglow.database import db
from pennyglow.families.models import Child

RATE_LIMIT_WINDOW = timedelta(minutes=1)
MAX_MESSAGE_COUNT_PER_WINDOW = 20


class CompassDisabledError(ApiError):
    code = "compass_disabled"


class CompassAgreementRequiredError(ApiError):
    code = "compass_agreement_required"


class CompassRateLimitError(ApiError):
    code = "compass_rate_limited"
    status = 429


def has_agreed(child: Child) -> bool:
    return db.session.get(CompassAgreement, child.id) is not None


def require_compass_available(child: Child) -> None:
    if child.family.is_lapsed:
        raise SubscriptionLapsedError(f"family {child.family_id} is read-only")
    if not child.is_compass_enabled:
        raise CompassDisabledError(f"is_compass_enabled is false for child {child.id}")
    if not has_agreed(child):
        raise CompassAgreementRequiredError(f"child {child.id} has not agreed to the notice")
    message_count = db.session.execute(
        select(func.count()).where(
            CompassMessage.child_id == child.id,
            CompassMessage.sender == MessageSender.CHILD,
            CompassMessage.created_at > get_current_time() - RATE_LIMIT_WINDOW,
        )
    ).scalar_one()
    if message_count >= MAX_MESSAGE_COUNT_PER_WINDOW:
        raise CompassRateLimitError(f"child sent {message_count} messages in {RATE_LIMIT_WINDOW}")
