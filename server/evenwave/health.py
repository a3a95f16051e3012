"""The load balancer's health check."""

from sqlalchemy import select

from evenwave.api import PUBLIC, Blueprint
from evenwave.database import db
from evenwave.fields import ApiSchema, Choice

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = Choice("ok", required=True)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth", **PUBLIC)
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that this process can reach PostgreSQL."""
    db.session.execute(select(1))
    return {"status": "ok"}
