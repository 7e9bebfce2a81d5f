from sqlalchemy import text

from kithmail.api.blueprint import ApiBlueprint
from kithmail.database import db
from kithmail.redis_client import get_redis

blueprint = ApiBlueprint("health", __name__, url_prefix="/health")


@blueprint.get("/live")
@blueprint.doc(security=[])
@blueprint.response(200)
def check_liveness() -> None:
    """Succeed while the process serves requests."""


@blueprint.get("/ready")
@blueprint.doc(security=[])
@blueprint.response(200)
def check_readiness() -> None:
    """Succeed when PostgreSQL and Redis respond; otherwise fail with status 503."""
    db.session.execute(text("SELECT 1"))
    get_redis().ping()
