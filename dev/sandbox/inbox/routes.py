"""Kannel's `sendsms` interface, and the inbox that shows SMS and mail."""

import re

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue
from pyotp import TOTP

from dev.sandbox.inbox.messages import list_messages, store_message
from dev.sandbox.state import get_store
from dev.sandbox.store import Document
from dev.settings import ADMIN_TOTP_SECRET, SANDBOX_API_KEY

blueprint = Blueprint("inbox", __name__)


@blueprint.post("/cgi-bin/sendsms")
def receive_sms() -> ResponseReturnValue:
    headers = request.headers
    if headers.get("X-Kannel-Password") != SANDBOX_API_KEY:
        return "Authorization failed for sendsms", 403
    if not re.fullmatch(r"\+?\d+", headers.get("X-Kannel-To", "")):
        return "Missing or malformed receiver number, rejected", 400
    text = request.get_data(as_text=True)
    is_unicode = headers.get("X-Kannel-Coding") == "2"
    message = {
        "channel": "sms",
        "from": headers.get("X-Kannel-From"),
        "to": headers["X-Kannel-To"],
        "text": text if is_unicode else text.encode("ascii", "replace").decode(),
        "metaData": headers.get("X-Kannel-Meta-Data"),
    }
    store_message(get_store(), message)
    return "0: Accepted for delivery", 202


@blueprint.get("/inbox")
def show_inbox() -> str:
    messages = list_messages(get_store(), None)
    return render_template("inbox.html", messages=messages, admin_code=TOTP(ADMIN_TOTP_SECRET).now())


@blueprint.get("/inbox/messages")
def list_inbox_messages() -> Document:
    """`to` is a mobile number in E.164 or an e-mail address."""
    return {"messages": list_messages(get_store(), request.args.get("to"))}
