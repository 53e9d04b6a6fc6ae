"""Turns every exception into the API's one error body."""

from contextlib import suppress

import structlog
from flask import Flask, Response, jsonify
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from safardesk.core.errors import ApiError
from safardesk.extensions import db

logger = structlog.get_logger()


def build_error_response(status: int, code: str, message: str, details: object = None) -> Response:
    response = jsonify(code=code, message=message, details=details or {})
    response.status_code = status
    return response


def register_error_handlers(app: Flask) -> None:
    """Call this after `db.init_app`, since teardown functions run in reverse order."""

    @app.errorhandler(ApiError)
    def handle_api_error(error: ApiError) -> Response:
        return build_error_response(error.status, error.code, error.message, error.details)

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> Response:
        code = error.name.lower().replace(" ", "_")
        response = build_error_response(error.code or 500, code, error.description or error.name)
        response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
        return response

    @app.errorhandler(DataError)
    def handle_unstorable_value(error: DataError) -> Response:
        message = f"request has a value that cannot be stored ({type(error.orig).__name__})"
        return build_error_response(422, "invalid_value", message)

    @app.errorhandler(RedisError)
    @app.errorhandler(OperationalError)
    @app.errorhandler(PoolTimeoutError)
    def handle_backend_failure(error: Exception) -> Response:
        logger.error("backend_unavailable", exc_info=error)
        return build_error_response(503, "service_unavailable", "a backend is unavailable; retry the request")

    @app.errorhandler(ValidationError)
    def handle_serialization_failure(error: ValidationError) -> Response:
        # Pydantic keeps only the text of an exception that loading a relationship raised.
        load_errors = [item["msg"] for item in error.errors() if item["type"] == "get_attribute_error"]
        if not any(OperationalError.__name__ in message for message in load_errors):
            raise error
        return build_error_response(
            503, "service_unavailable", "the database is unavailable; retry the request"
        )

    @app.teardown_appcontext
    def end_transaction(_error: BaseException | None) -> None:
        # Flask-SQLAlchemy's own rollback raises on a lost connection, which would discard the response.
        with suppress(OperationalError):
            db.session.rollback()
