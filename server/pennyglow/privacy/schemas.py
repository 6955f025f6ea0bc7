from datetime import datetime

from pennyglow.api.schemas import Schema


class ExportSummary(Schema):
    parent_name: str | None
    created_at: datetime


class UnseenExportResponse(Schema):
    export: ExportSummary | None
