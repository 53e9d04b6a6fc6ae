"""Endpoints for the load balancer and Prometheus. They are not part of the app's API."""

from hmac import compare_digest

from flask import Blueprint, Response
from prometheus_client import CONTENT_TYPE_LATEST
from redis import RedisError
from sqlalchemy import select

from safardesk.accounts.sessions import get_bearer_token
from safardesk.config import get_settings
from safardesk.core.errors import UnauthorizedError
from safardesk.core.model import JsonObject
from safardesk.extensions import db, get_redis
from safardesk.monitoring.metrics import render_metrics

blueprint = Blueprint("monitoring", __name__)


@blueprint.get("/health")
def get_health() -> JsonObject:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> JsonObject:
    """Answer 503 without PostgreSQL. Without Redis most routes still work, so it is only reported."""
    db.session.execute(select(1))
    db.session.commit()
    try:
        get_redis().ping()
    except RedisError:
        return {"status": "degraded"}
    return {"status": "ok"}


@blueprint.get("/metrics")
def get_metrics() -> Response:
    token = get_settings().metrics_token
    if token is None or not compare_digest(get_bearer_token().encode(), token.get_secret_value().encode()):
        raise UnauthorizedError("expected METRICS_TOKEN as the bearer token")
    return Response(render_metrics(), content_type=CONTENT_TYPE_LATEST)
