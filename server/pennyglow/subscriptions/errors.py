from pennyglow.api.errors import ApiError


class InvalidPurchaseError(ApiError):
    """The store answered, and has no such subscription for this app."""

    code = "invalid_purchase"
    status = 400


class InactivePurchaseError(ApiError):
    code = "inactive_purchase"


class PurchaseInUseError(ApiError):
    code = "purchase_in_use"


class StoreUnavailableError(ApiError):
    """The store gave no usable answer, so nothing is known about the purchase."""

    code = "store_unavailable"
    status = 503


class StoreNotConfiguredError(StoreUnavailableError):
    code = "store_not_configured"
    status = 409
