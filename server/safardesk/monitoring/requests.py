"""Gives each request an id, one log line and one measurement."""

import re
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

from safardesk.monitoring.metrics import REQUEST_DURATION

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = structlog.get_logger(__name__)


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex
    g.start_seconds = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _record_request(response: Response) -> Response:
    duration_seconds = time.perf_counter() - g.start_seconds
    # The route's pattern stands for the URL, which may hold what a user typed. It also bounds the labels.
    route = f"{request.method} {request.url_rule.rule}" if request.url_rule else "unmatched"
    REQUEST_DURATION.labels(route, response.status_code).observe(duration_seconds)
    logger.info(
        "request_finished",
        route=route,
        status=response.status_code,
        duration_ms=round(duration_seconds * 1000),
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def register_request_monitoring(app: Flask) -> None:
    """Call this before any extension adds a `before_request` function that can refuse the request."""
    app.before_request(_start_request)
    app.after_request(_record_request)
    app.teardown_request(lambda _error: structlog.contextvars.clear_contextvars())
