"""Production entry point of the Celery worker and beat."""

from celery import Celery

from safardesk.wsgi import app

celery: Celery = app.extensions["celery"]
