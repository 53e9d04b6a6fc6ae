"""Paying for a held group from the agency's balance. A job then confirms each booking."""

from uuid import UUID

import structlog

from safardesk.accounts.agencies import require_active_status
from safardesk.bookings.locking import lock_group
from safardesk.bookings.models import Actor, BookingGroup, BookingStatus
from safardesk.bookings.postings import post_booking_entry
from safardesk.bookings.transitions import change_status
from safardesk.core.clock import get_now
from safardesk.core.errors import ApiError, ConflictError
from safardesk.core.jobs import schedule_job
from safardesk.extensions import db
from safardesk.wallet.ledger import require_funds
from safardesk.wallet.models import LedgerEntryType

logger = structlog.get_logger()


def pay_booking_group(
    agency_id: UUID, group_id: UUID, expected_payable_paise: int, user_id: UUID | None
) -> BookingGroup:
    """Debit the group once. A repeated call returns the group's current state."""
    locked = lock_group(agency_id, group_id)
    if locked.group.paid_at:
        db.session.commit()
        return locked.group

    now = get_now()
    for booking in locked.bookings:
        if (
            booking.status is not BookingStatus.HELD
            or booking.held_at is None
            or booking.hold_expires_at <= now
        ):
            raise ConflictError(f"booking {booking.id} has no live hold", code="hold_expired")
    require_active_status(locked.agency.kyc_status)
    payable_paise = sum(booking.payable_paise for booking in locked.bookings)
    if payable_paise != expected_payable_paise:
        raise ConflictError(
            f"group has payable_paise={payable_paise}, expected {expected_payable_paise}",
            code="amount_changed",
        )
    require_funds(locked.agency, payable_paise)

    locked.group.paid_at = now
    for booking in locked.bookings:
        post_booking_entry(locked.agency, booking, LedgerEntryType.DEBIT, -booking.payable_paise)
        change_status(
            booking, BookingStatus.PENDING_PAYMENT, Actor.USER if user_id else Actor.SYSTEM, user_id
        )
        schedule_job(booking)
    db.session.commit()
    return locked.group


def pay_after_top_up(agency_id: UUID, booking_group_id: UUID, expected_payable_paise: int) -> None:
    """Pay the group that a settled top-up names. If that is refused, the money stays in the balance."""
    try:
        pay_booking_group(agency_id, booking_group_id, expected_payable_paise, user_id=None)
    except ApiError as error:
        db.session.rollback()
        logger.info("payment_after_top_up_refused", group_id=str(booking_group_id), code=error.code)
