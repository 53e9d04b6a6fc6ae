"""Payouts and corrections that an admin user posts. A reference is used once per agency."""

from uuid import UUID, uuid5

from sqlalchemy import select

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Agency
from safardesk.core.errors import ConflictError
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.wallet.ledger import post_ledger_entry
from safardesk.wallet.models import LedgerEntry, LedgerEntryType


def _post_adjustment(agency: Agency, label: str, amount_paise: int, reference: str) -> None:
    # Deriving the source from the reference makes a resubmitted form post nothing.
    source_id = uuid5(agency.id, f"adjustment:{reference.upper()}")
    if db.session.scalar(select(LedgerEntry.id).filter_by(source_id=source_id)):
        raise ConflictError(f"agency already has an adjustment with reference={reference}")
    entry = LedgerEntry(
        type=LedgerEntryType.REFUND if amount_paise > 0 else LedgerEntryType.DEBIT,
        amount_paise=amount_paise,
        description=f"{label} · {reference}",
        source_id=source_id,
    )
    post_ledger_entry(agency, entry)
    db.session.commit()


def post_payout(agency_id: UUID, amount_paise: int, reference: str) -> None:
    """Debit money that the platform has transferred to the agency's bank. Credit is never paid out."""
    agency = lock_agency(agency_id)
    if amount_paise > agency.balance_paise:
        balance = format_paise(agency.balance_paise)
        raise ConflictError(f"payout of {format_paise(amount_paise)} exceeds the balance of {balance}")
    _post_adjustment(agency, "Payout to your bank", -amount_paise, reference)


def post_correction(agency_id: UUID, signed_amount_paise: int, reference: str) -> None:
    _post_adjustment(lock_agency(agency_id), "Correction", signed_amount_paise, reference)
