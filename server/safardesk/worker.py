"""Production entry point of the Celery worker and beat."""

from celery import Celery
from celery.signals import setup_logging

from safardesk.monitoring.logs import configure_logging
from safardesk.wsgi import app

celery: Celery = app.extensions["celery"]

# A receiver of this signal replaces Celery's own log handlers.
setup_logging.connect(lambda **_: configure_logging(), weak=False)
