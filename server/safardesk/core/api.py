"""Request validation and the OpenAPI description of a route."""

from collections.abc import Callable
from typing import Any, TypeVar, get_type_hints

from flask import Request
from pydantic import BaseModel, ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from werkzeug.exceptions import UnsupportedMediaType

from safardesk.core.errors import InvalidFieldsError
from safardesk.core.schema import ErrorResponse

ModelT = TypeVar("ModelT", bound=BaseModel)
View = Callable[..., Any]

ERROR_STATUSES = (400, 401, 402, 403, 404, 409, 413, 415, 422, 429, 503)

api = SpecTree(
    "flask",
    title="Safardesk API",
    mode="strict",
    page_templates={},
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(name="session", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"))
    ],
    security={"session": []},
)


def _convert_validation_error(error: ValidationError, path_prefix: str = "") -> InvalidFieldsError:
    # Only paths and codes are reported, since the input may be a password.
    return InvalidFieldsError(
        {path_prefix + ".".join(map(str, item["loc"])): item["type"] for item in error.errors()}
    )


def parse_json_object(model: type[ModelT], value: object, *, path: str) -> ModelT:
    """Validate the part of a request at `path`, whose model is known only at run time."""
    try:
        return model.model_validate(value)
    except ValidationError as error:
        raise _convert_validation_error(error, f"{path}.") from None


def validate_endpoint(view: View) -> View:
    """Validate the view's `json`, `form`, `query` and `headers` parameters by their annotations.

    The return annotation is the response model, or `flask.Response` for a file.
    """
    hints = get_type_hints(view)
    response_model = hints["return"] if issubclass(hints["return"], BaseModel) else None
    body_type = "application/json" if "json" in hints else "multipart/form-data" if "form" in hints else None

    def check_request(request: Request, _response: object, error: Exception | None, *_: object) -> None:
        if body_type and request.mimetype != body_type:
            raise UnsupportedMediaType(f"Content-Type is {request.mimetype!r}, expected {body_type!r}")
        if "json" in hints:
            request.get_json()  # Raises a 400 for malformed JSON, which SpecTree reads as {}.
        if isinstance(error, ValidationError):
            raise _convert_validation_error(error)

    responses: dict[str, Any] = {f"HTTP_{status}": ErrorResponse for status in ERROR_STATUSES}
    decorator = api.validate(
        resp=Response(HTTP_200=response_model, **responses),
        before=check_request,
        operation_id=view.__name__,
    )
    validated_view: View = decorator(view)
    return validated_view
