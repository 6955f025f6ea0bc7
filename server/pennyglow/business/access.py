import uuid

from pennyglow.api.principal import get_record_owner
from pennyglow.business.records import Record, get_record


def get_accessible_record(model: type[Record], record_id: uuid.UUID) -> Record:
    """Return the record if the caller is its child or a parent in that child's family."""
    record = get_record(model, record_id)
    get_record_owner(record.child_id, f"{model.__name__} {record_id}")
    return record
