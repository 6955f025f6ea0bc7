import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.pagination import PageQuery
from pennyglow.api.principal import (
    FAMILY_ROLES,
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_child,
    get_current_parent,
)
from pennyglow.business import bookings, cards, overview
from pennyglow.business.access import get_accessible_record
from pennyglow.business.invoice_routes import blueprint as invoice_blueprint
from pennyglow.business.models import Booking, BusinessCard
from pennyglow.business.schemas import (
    BookingRequest,
    BookingSummary,
    BusinessCardRequest,
    BusinessCardResponse,
    BusinessDecisionRequest,
    BusinessPage,
)

blueprint = FeatureBlueprint("business", __name__)
blueprint.register_blueprint(invoice_blueprint)


@blueprint.get("/children/<uuid:child_id>/business")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(BusinessPage)
def get_business(child_id: uuid.UUID, query: PageQuery) -> BusinessPage:
    return overview.get_business_page(get_accessible_child(child_id), query.cursor)


@blueprint.post("/business-cards")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(BusinessCardRequest, arg_name="body")
@blueprint.output(BusinessCardResponse, status_code=201)
def submit_business_card(body: BusinessCardRequest) -> BusinessCardResponse:
    return BusinessCardResponse.model_validate(cards.submit_card(get_current_child(), body))


@blueprint.post("/business-cards/<uuid:business_card_id>/decision")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(BusinessDecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decide_business_card(business_card_id: uuid.UUID, body: BusinessDecisionRequest) -> None:
    card = get_accessible_record(BusinessCard, business_card_id)
    cards.decide_card(card, get_current_parent(), body)


@blueprint.post("/bookings")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(BookingRequest, arg_name="body")
@blueprint.output(BookingSummary, status_code=201)
def request_booking(body: BookingRequest) -> BookingSummary:
    return BookingSummary.model_validate(bookings.request_booking(get_current_child(), body))


@blueprint.post("/bookings/<uuid:booking_id>/decision")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(BusinessDecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decide_booking(booking_id: uuid.UUID, body: BusinessDecisionRequest) -> None:
    bookings.decide_booking(get_accessible_record(Booking, booking_id), get_current_parent(), body)


@blueprint.post("/bookings/<uuid:booking_id>/cancel")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.output({}, status_code=204)
def cancel_booking(booking_id: uuid.UUID) -> None:
    bookings.cancel_booking(get_accessible_record(Booking, booking_id))
