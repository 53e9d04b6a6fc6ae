"""Development entry point: the real server, with the sandbox in place of its vendors."""

from dev.settings import create_settings
from safardesk.app import create_app

app = create_app(create_settings())
celery = app.extensions["celery"]
