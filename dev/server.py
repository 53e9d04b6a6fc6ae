"""Development entry point: the real server, with the sandbox in place of its vendors."""

from dev import agencies
from dev.settings import create_settings
from safardesk.app import create_app

app = create_app(create_settings())
app.register_blueprint(agencies.blueprint)
celery = app.extensions["celery"]
