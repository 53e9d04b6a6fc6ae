"""Writes the OpenAPI file: `python -m safardesk.openapi PATH`."""

import json
import sys
from pathlib import Path
from typing import Any

from flask import Flask
from pydantic.json_schema import models_json_schema

from safardesk.app import BLUEPRINTS, PRODUCTS
from safardesk.core.api import api


def build_openapi_document() -> dict[str, Any]:
    app = Flask("safardesk", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    api.register(app)
    with app.app_context():
        document: dict[str, Any] = api.spec
    document["components"]["schemas"] |= _build_product_schemas()
    return document


def _build_product_schemas() -> dict[str, Any]:
    """Describe the objects that the generic search and booking routes pass through."""
    models = [
        model
        for product in PRODUCTS
        for model in (
            product.criteria_model,
            product.details_model,
            product.options_model,
            product.extras_model,
        )
    ]
    _, schema = models_json_schema(
        [(model, "validation") for model in models], ref_template="#/components/schemas/{model}"
    )
    return dict(schema.get("$defs", {}))


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n")
