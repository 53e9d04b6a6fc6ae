"""Writes the OpenAPI file: `python -m safardesk.openapi PATH`."""

import json
import sys
from pathlib import Path
from typing import Any

from flask import Flask

from safardesk.app import BLUEPRINTS
from safardesk.core.api import api


def build_openapi_document() -> dict[str, Any]:
    app = Flask("safardesk", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    api.register(app)
    with app.app_context():
        document: dict[str, Any] = api.spec
    return document


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n")
