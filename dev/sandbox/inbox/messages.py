from uuid import uuid4

from dev.sandbox.store import Document, Store
from safardesk.core.clock import get_now

COLLECTION = "messages"
MAX_LISTED_COUNT = 100


def store_message(store: Store, message: Document) -> None:
    store.put(COLLECTION, uuid4().hex, {"receivedAt": get_now().isoformat(), **message})


def list_messages(store: Store, recipient: str | None) -> list[Document]:
    """Return the latest messages, newest first."""
    messages = reversed(store.list_documents(COLLECTION))
    return [message for message in messages if recipient in (None, message["to"])][:MAX_LISTED_COUNT]
