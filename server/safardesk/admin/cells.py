"""Formats values for the console's tables. A plain string is escaped when it is rendered."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from flask import url_for
from markupsafe import Markup

from safardesk.accounts.models import Agency
from safardesk.core.clock import INDIA_ZONE
from safardesk.extensions import db

Tone = Literal["success", "warning", "error", "neutral"]

STATE_TONES: dict[Tone, set[str]] = {
    "success": {"active", "approved", "settled", "confirmed", "resolved", "completed", "issued", "delivered"},
    "error": {"suspended", "rejected", "failed"},
    "neutral": {"cancelled", "refunded", "withdrawn"},
}


def format_label(value: str) -> str:
    return value.replace("_", " ").capitalize().replace("kyc", "KYC")


def format_time(instant: datetime | None) -> str | None:
    return f"{instant.astimezone(INDIA_ZONE):%d %b %Y, %H:%M}" if instant else None


def render_state(state: str) -> Markup:
    """Show a state as a pill. One that STATE_TONES does not list counts as waiting."""
    tone = next((tone for tone, states in STATE_TONES.items() if state in states), "warning")
    return Markup('<span class="pill {}">{}</span>').format(tone, format_label(state))


def render_link(text: str, url: str) -> Markup:
    return Markup('<a href="{}">{}</a>').format(url, text)


def render_record_link(text: str, view_endpoint: str, row_id: UUID | str) -> Markup:
    return render_link(text, url_for(f"{view_endpoint}.show_record", row_id=row_id))


def get_agency_name(agency_id: UUID) -> str:
    return db.session.get_one(Agency, agency_id).name


def render_agency_link(agency_id: UUID | None) -> Markup | None:
    return render_record_link(get_agency_name(agency_id), "admin_agencies", agency_id) if agency_id else None
