"""Webhooks that the sandbox owes the API, signed per Standard Webhooks and sent at least once."""

import json
import time
from collections.abc import Callable
from uuid import uuid4

from standardwebhooks import Webhook

from dev.sandbox.store import Document, Store
from dev.settings import SANDBOX_WEBHOOK_SECRET
from safardesk.core.clock import get_now

COLLECTION = "webhooks"
MAX_ATTEMPT_COUNT = 10

# Takes the path, body and headers, and returns whether the API acknowledged the webhook.
PostWebhook = Callable[[str, str, dict[str, str]], bool]


def create_signed_headers(webhook_id: str, body: str) -> dict[str, str]:
    now = get_now()
    return {
        "Content-Type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(SANDBOX_WEBHOOK_SECRET).sign(webhook_id, now, body),
    }


class Outbox:
    def __init__(self, store: Store) -> None:
        self._store = store

    def enqueue_webhook(self, path: str, event: Document, *, delay_seconds: float = 0) -> None:
        """Queue `event` for `POST {API_URL}{path}`."""
        webhook = {
            "id": f"msg_{uuid4().hex}",
            "path": path,
            "body": json.dumps(event),
            "dueAt": time.time() + delay_seconds,
            "attemptCount": 0,
        }
        self._store.put(COLLECTION, webhook["id"], webhook)

    def list_webhooks(self) -> list[Document]:
        return self._store.list_documents(COLLECTION)

    def list_due_webhooks(self) -> list[Document]:
        return [webhook for webhook in self.list_webhooks() if webhook["dueAt"] <= time.time()]

    def deliver_webhook(self, webhook: Document, post_webhook: PostWebhook) -> None:
        """Send one webhook. An unacknowledged one is retried with exponential backoff."""
        headers = create_signed_headers(webhook["id"], webhook["body"])
        attempt_count = webhook["attemptCount"] + 1
        if post_webhook(webhook["path"], webhook["body"], headers) or attempt_count == MAX_ATTEMPT_COUNT:
            self._store.delete(COLLECTION, webhook["id"])
            return
        retry = {"attemptCount": attempt_count, "dueAt": time.time() + 2**attempt_count}
        self._store.put(COLLECTION, webhook["id"], webhook | retry)
