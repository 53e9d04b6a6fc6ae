from uuid import UUID

from safardesk.accounts.models import Agency
from safardesk.bookings.models import Booking
from safardesk.wallet.ledger import post_ledger_entry
from safardesk.wallet.models import LedgerEntry, LedgerEntryType


def post_booking_entry(
    agency: Agency,
    booking: Booking,
    entry_type: LedgerEntryType,
    amount_paise: int,
    *,
    source_id: UUID | None = None,
) -> None:
    """Post a signed amount for `booking`, which is also the default source. Zero posts nothing."""
    if amount_paise == 0:
        return
    entry = LedgerEntry(
        type=entry_type,
        amount_paise=amount_paise,
        source_id=source_id or booking.id,
        booking_id=booking.id,
        description=f"{booking.title} · {booking.reference}",
    )
    post_ledger_entry(agency, entry)
