from pennyglow.chores import service
from pennyglow.chores.models import Completion
from pennyglow.chores.schemas import NewChoreRequest
from pennyglow.database import db
from tests.support import create_id, save_record


def create_chore(*children, **overrides):
    """A daily 20-token chore that starts today. overrides are fields of NewChoreRequest."""
    defaults = {"id": create_id(), "title": "Make your bed", "tokens": 20}
    request = NewChoreRequest(**defaults | overrides, child_ids=[child.id for child in children])
    chore = service.create_chore(children[0].family, request)
    db.session.commit()
    return chore


def create_completion(child, chore=None, **overrides):
    """A pending completion dated today, stored without telling the streak."""
    chore = chore or create_chore(child)
    defaults = {"date": child.family.today, "title": chore.title, "tokens": chore.tokens}
    return save_record(
        Completion(
            family_id=child.family_id, child_id=child.id, chore=chore, **defaults | overrides
        )
    )


def submit_completion(child_client, chore, day="2027-01-11", **fields):
    body = {"id": create_id(), "choreId": str(chore.id), "date": str(day)}
    return child_client.post("/completions", json=body | fields)


def approve_completion(parent_client, completion_id, **fields):
    return parent_client.post(f"/completions/{completion_id}/approve", json=fields)


def reject_completion(parent_client, completion_id, **fields):
    return parent_client.post(f"/completions/{completion_id}/reject", json=fields)


def undo_decision(parent_client, completion_id):
    return parent_client.post(f"/completions/{completion_id}/undo")


def mark_chore_done(parent_client, child, chore, day="2027-01-11"):
    body = {"id": create_id(), "choreId": str(chore.id), "date": str(day)}
    return parent_client.post(f"/children/{child.id}/completions", json=body)


def list_occurrences(child_client):
    """Return the (date, state) of each chore that the child's app lists."""
    occurrences = child_client.get("/agenda").json["occurrences"]
    return [(occurrence["date"], occurrence["state"]) for occurrence in occurrences]
