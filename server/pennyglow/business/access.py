import uuid

from pennyglow.api.errors import NotFoundError
from pennyglow.api.principal import get_accessible_child
from pennyglow.business.records import Record, get_record


def get_accessible_record(model: type[Record], record_id: uuid.UUID) -> Record:
    """Return the record if the caller is its child or a parent in that child's family."""
    record = get_record(model, record_id)
    try:
        get_accessible_child(record.child_id)
    except NotFoundError:
        # The original message names the child, which would reveal that the record exists.
        raise NotFoundError(f"{model.__name__} {record_id} does not exist") from None
    return record
