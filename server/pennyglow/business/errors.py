from pennyglow.api.errors import ApiError


class BusinessMissingError(ApiError):
    code = "business_missing"


class BookingLimitError(ApiError):
    code = "booking_limit_reached"


class BookingNotApprovedError(ApiError):
    code = "booking_not_approved"


class BookingClosedError(ApiError):
    code = "booking_closed"


class BookingInvoicedError(ApiError):
    code = "booking_invoiced"


class InvoiceStateError(ApiError):
    code = "invoice_state_changed"
