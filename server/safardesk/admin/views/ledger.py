from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, select

from safardesk.admin.cells import format_label, format_time, render_agency_link, render_state
from safardesk.admin.records import RecordView
from safardesk.admin.views.bookings import match_booking_reference
from safardesk.bookings.models import Booking
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.wallet.models import LedgerEntry


def format_balance_after(entry: LedgerEntry) -> str | None:
    return None if entry.balance_after_paise is None else format_paise(entry.balance_after_paise)


class LedgerView(RecordView[LedgerEntry]):
    title = "Ledger"
    slug = "ledger"
    model = LedgerEntry
    search_hint = "Booking reference, PNR, gateway payment id or a wallet entry's description"
    columns = {
        "Description": lambda entry: entry.description,
        "Agency": lambda entry: render_agency_link(entry.agency_id),
        "Type": lambda entry: format_label(entry.type),
        "Amount": lambda entry: format_paise(entry.amount_paise),
        "Balance after": format_balance_after,
        "Time": lambda entry: format_time(entry.created_at),
        "State": lambda entry: render_state(entry.state),
    }
    details = {
        "Settled": lambda entry: format_time(entry.settled_at),
        "Gateway payment": lambda entry: entry.gateway_payment_id,
    }

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [LedgerEntry.description, LedgerEntry.gateway_payment_id]

    def build_search_condition(self, text: str) -> ColumnElement[bool]:
        if booking_ids := db.session.scalars(select(Booking.id).where(match_booking_reference(text))).all():
            return LedgerEntry.booking_id.in_(booking_ids)
        return LedgerEntry.booking_id.is_(None) & super().build_search_condition(text)
