from uuid import uuid4

from flask import current_app

from safardesk.accounts.sessions import create_session_token
from safardesk.extensions import db


class ApiClient:
    """Calls the API as `user`, or with no token. Each request has its own database session."""

    def __init__(self, user=None):
        self.app = current_app._get_current_object()
        self.token = create_session_token(user) if user else None
        db.session.commit()

    def send(self, method, path, *, headers=None, idempotency_key=None, **options):
        default_headers = {"Idempotency-Key": str(idempotency_key or uuid4())}
        if self.token:
            default_headers["Authorization"] = f"Bearer {self.token}"
        with self.app.app_context():
            client = self.app.test_client()
            return client.open(path, method=method, headers=default_headers | (headers or {}), **options)

    def get(self, path, **query):
        return self.send("GET", path, query_string=query)

    def post(self, path, json=None, **options):
        return self.send("POST", path, json=json, **options)

    def put(self, path, json=None, **options):
        return self.send("PUT", path, json=json, **options)

    def patch(self, path, json=None, **options):
        return self.send("PATCH", path, json=json, **options)

    def delete(self, path, **options):
        return self.send("DELETE", path, **options)


def get_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.status_code == 200, response.text
    return response.json
