import re

from tests.support.jobs import run_due_jobs


def list_messages(sandbox, recipient):
    """Send what is queued, and return the recipient's messages, newest first."""
    run_due_jobs()
    return sandbox.send("GET", "/inbox/messages", query_string={"to": recipient}).json["messages"]


def read_code(sandbox, mobile):
    return re.search(r"\d{6}", list_messages(sandbox, mobile)[0]["text"])[0]
