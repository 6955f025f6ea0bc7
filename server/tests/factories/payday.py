from tests.support import create_id, save_record


def set_tokens(child, token_count):
    child.tokens = token_count
    save_record(child)


def build_run_request(client, **overrides):
    """A request that confirms the current preview."""
    lines = client.get("/payday/preview").json["lines"]
    return {"id": create_id(), "method": "cash", "lines": lines} | overrides


def run_payday(client, **overrides):
    return client.post("/payday/runs", json=build_run_request(client, **overrides))


def set_payday_extras(client, child, allowance=0, interest_basis_points=0):
    body = {"allowance": allowance, "interestBasisPoints": interest_basis_points}
    return client.put(f"/children/{child.id}/payday-extras", json=body)
