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
from pennyglow.business import invoices, overview, payments
from pennyglow.business.access import get_accessible_record
from pennyglow.business.models import Invoice
from pennyglow.business.schemas import (
    BusinessDecisionRequest,
    InvoiceItemsRequest,
    InvoicePage,
    InvoiceResponse,
    NewInvoiceRequest,
)

blueprint = FeatureBlueprint("invoices", __name__)


@blueprint.get("/children/<uuid:child_id>/invoices")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(InvoicePage)
def list_invoices(child_id: uuid.UUID, query: PageQuery) -> InvoicePage:
    return overview.get_invoice_page(get_accessible_child(child_id), query.cursor)


@blueprint.post("/invoices")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(NewInvoiceRequest, arg_name="body")
@blueprint.output(InvoiceResponse, status_code=201)
def create_invoice(body: NewInvoiceRequest) -> InvoiceResponse:
    return InvoiceResponse.model_validate(invoices.create_invoice(get_current_child(), body))


@blueprint.get("/invoices/<uuid:invoice_id>")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.output(InvoiceResponse)
def get_invoice(invoice_id: uuid.UUID) -> InvoiceResponse:
    return InvoiceResponse.model_validate(get_accessible_record(Invoice, invoice_id))


@blueprint.put("/invoices/<uuid:invoice_id>")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(InvoiceItemsRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_invoice(invoice_id: uuid.UUID, body: InvoiceItemsRequest) -> None:
    invoices.update_invoice(get_accessible_record(Invoice, invoice_id), body.items)


@blueprint.post("/invoices/<uuid:invoice_id>/send")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output({}, status_code=204)
def send_invoice(invoice_id: uuid.UUID) -> None:
    invoices.send_invoice(get_accessible_record(Invoice, invoice_id))


@blueprint.post("/invoices/<uuid:invoice_id>/void")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.output({}, status_code=204)
def void_invoice(invoice_id: uuid.UUID) -> None:
    invoices.void_invoice(get_accessible_record(Invoice, invoice_id))


@blueprint.post("/invoices/<uuid:invoice_id>/payment-report")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output({}, status_code=204)
def report_invoice_payment(invoice_id: uuid.UUID) -> None:
    payments.report_payment(get_accessible_record(Invoice, invoice_id))


@blueprint.post("/invoices/<uuid:invoice_id>/payment-decision")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(BusinessDecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decide_invoice_payment(invoice_id: uuid.UUID, body: BusinessDecisionRequest) -> None:
    payments.decide_payment(get_accessible_record(Invoice, invoice_id), get_current_parent(), body)


@blueprint.post("/invoices/<uuid:invoice_id>/payment")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output({}, status_code=204)
def mark_invoice_paid(invoice_id: uuid.UUID) -> None:
    payments.mark_invoice_paid(get_accessible_record(Invoice, invoice_id), get_current_parent())
