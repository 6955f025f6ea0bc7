from redis import Redis
from sqlalchemy import select

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import Role
from pennyglow.database import db
from pennyglow.services import get_service

blueprint = FeatureBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.output({}, status_code=204)
def check_health() -> None:
    """Succeeds while the process serves requests."""


@blueprint.get("/ready")
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.output({}, status_code=204)
def check_readiness() -> None:
    """Succeeds while PostgreSQL and Redis answer."""
    db.session.execute(select(1))
    get_service(Redis).ping()
