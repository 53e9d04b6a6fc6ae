from base64 import b64encode
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.sandbox.inbox.messages import store_message
from dev.sandbox.store import Store


class InboxHandler:
    def __init__(self, store: Store) -> None:
        self._store = store

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        attachments = [
            {"fileName": part.get_filename(), "base64": b64encode(part.get_payload(decode=True)).decode()}
            for part in message.iter_attachments()
        ]
        document = {
            "channel": "email",
            "from": message["From"],
            "to": envelope.rcpt_tos[0],
            "replyTo": message["Reply-To"],
            "subject": message["Subject"],
            "text": message.get_body(("plain",)).get_content(),
            "attachments": attachments,
        }
        store_message(self._store, document)
        return "250 OK"


def start_smtp_server(store: Store, port: int) -> Controller:
    controller = Controller(InboxHandler(store), hostname="127.0.0.1", port=port, server_hostname="sandbox")
    controller.start()
    return controller
