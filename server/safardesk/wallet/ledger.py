"""The only code that changes a balance. Callers hold the agency's lock, and commit."""

from safardesk.accounts.models import Agency
from safardesk.core.clock import get_now
from safardesk.core.errors import InsufficientBalanceError, InvalidTransitionError
from safardesk.core.events import emit_after_commit
from safardesk.extensions import db
from safardesk.wallet.models import LedgerEntry, LedgerEntryState


def calculate_shortfall_paise(agency: Agency, payable_paise: int) -> int:
    return max(0, payable_paise - agency.balance_paise - agency.credit_limit_paise)


def require_funds(agency: Agency, payable_paise: int) -> None:
    """Raise a 402 unless the balance and the credit limit cover a new debit."""
    if shortfall_paise := calculate_shortfall_paise(agency, payable_paise):
        raise InsufficientBalanceError(
            f"payable_paise={payable_paise} exceeds the available funds by {shortfall_paise}",
            details={"shortfallPaise": shortfall_paise},
        )


def post_ledger_entry(agency: Agency, entry: LedgerEntry) -> None:
    """Settle a new or unsettled `entry`, and apply its amount to the balance."""
    if entry.state is LedgerEntryState.SETTLED:
        raise InvalidTransitionError(f"ledger entry {entry.id} is already settled")
    agency.balance_paise += entry.amount_paise
    agency.settled_entry_count += 1
    entry.agency_id = agency.id
    entry.state = LedgerEntryState.SETTLED
    entry.settled_at = get_now()
    entry.sequence_number = agency.settled_entry_count
    entry.balance_after_paise = agency.balance_paise
    db.session.add(entry)
    emit_after_commit(agency.id, "wallet:updated", {})
