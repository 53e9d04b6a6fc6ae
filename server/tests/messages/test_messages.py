from base64 import b64decode
from datetime import timedelta

from safardesk.config import get_settings
from safardesk.core.clock import get_now
from safardesk.extensions import db
from safardesk.messages.service import queue_email, queue_sms
from safardesk.uploads.models import Upload
from tests.support.inbox import list_messages
from tests.support.uploads import PDF_BYTES, create_upload_id

MOBILE = "+919876543210"
EMAIL = "rohan@example.com"


def send_sms(text="Hello", **options):
    queue_sms(MOBILE, text, template_name="greeting", **options)
    db.session.commit()


def send_email(**options):
    queue_email(EMAIL, "Your ticket", "Attached.", **options)
    db.session.commit()


def test_sms_keeps_the_rupee_sign(sandbox):
    send_sms("₹500 जमा")

    assert list_messages(sandbox, MOBILE)[0]["text"] == "₹500 जमा"


def test_sms_carries_its_dlt_ids(sandbox, monkeypatch):
    monkeypatch.setattr(get_settings().sms, "dlt_entity_id", "110")
    monkeypatch.setattr(get_settings().sms, "dlt_template_ids", {"greeting": "220"})
    send_sms()

    assert list_messages(sandbox, MOBILE)[0]["metaData"] == "?smpp?dlt_entity_id=110&dlt_template_id=220"


def test_sms_is_retried_after_a_failure(sandbox, monkeypatch, time_machine):
    send_sms()
    with monkeypatch.context() as patch:
        patch.setattr(get_settings().sms, "url", f"{sandbox.url}/missing")
        assert list_messages(sandbox, MOBILE) == []
    time_machine.move_to(get_now() + timedelta(minutes=1))

    assert len(list_messages(sandbox, MOBILE)) == 1


def test_expired_sms_is_not_sent(sandbox, time_machine):
    send_sms(lifetime=timedelta(minutes=5))
    time_machine.move_to(get_now() + timedelta(minutes=5))

    assert list_messages(sandbox, MOBILE) == []


def test_sender_name_keeps_its_comma(sandbox):
    send_email(sender_name="Sharma Tours,\nTravels", reply_to="desk@example.com")

    message = list_messages(sandbox, EMAIL)[0]

    assert message["from"] == '"Sharma Tours, Travels" <no-reply@safardesk.example>'
    assert message["replyTo"] == "desk@example.com"


def test_email_carries_its_attachment(sandbox, client):
    send_email(attachment=db.session.get(Upload, create_upload_id(client, PDF_BYTES)))

    assert b64decode(list_messages(sandbox, EMAIL)[0]["attachments"][0]["base64"]) == PDF_BYTES
