from tests.factories.accounts import create_parent
from tests.support import ApiClient


def create_authorized_client(role, parent, child):
    """Return a client with role, in the family of parent (the owner) and child if it has one."""
    if role == "anonymous":
        return ApiClient()
    if role == "new_parent":
        return ApiClient(create_parent(None))
    if role == "coparent":
        return ApiClient(create_parent(child.family, role=role))
    return ApiClient(child if role == "child" else parent)
