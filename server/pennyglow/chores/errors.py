from pennyglow.api.errors import ApiError


class ChoreLimitError(ApiError):
    code = "chore_limit_reached"


class ChoreArchivedError(ApiError):
    code = "chore_archived"


class ChoreNotScheduledError(ApiError):
    code = "chore_not_scheduled"


class ChoreTakenError(ApiError):
    code = "chore_taken"


class PhotoRequiredError(ApiError):
    code = "photo_required"


class RetryExpiredError(ApiError):
    code = "retry_expired"


class CompletionDecidedError(ApiError):
    code = "completion_decided"


class CompletionPaidError(ApiError):
    code = "completion_paid"


class RejectionFinalError(ApiError):
    code = "rejection_final"
