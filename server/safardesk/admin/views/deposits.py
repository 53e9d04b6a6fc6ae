from typing import Any

from sqlalchemy import SQLColumnExpression

from safardesk.admin.cells import format_time, render_agency_link, render_state
from safardesk.admin.forms import SharedReasonForm
from safardesk.admin.records import Action, RecordView
from safardesk.core.money import format_paise
from safardesk.uploads.models import Upload
from safardesk.wallet.deposits import DEPOSIT_LABELS, approve_deposit_claim, reject_deposit_claim
from safardesk.wallet.models import DepositClaim, LedgerEntryState


def is_pending(claim: DepositClaim) -> bool:
    return claim.state is LedgerEntryState.PENDING


class DepositClaimView(RecordView[DepositClaim]):
    title = "Deposit claims"
    slug = "deposit_claims"
    model = DepositClaim
    queue_condition = DepositClaim.state == LedgerEntryState.PENDING
    search_hint = "Bank reference"
    columns = {
        "Bank reference": lambda claim: claim.bank_reference,
        "Agency": lambda claim: render_agency_link(claim.agency_id),
        "Amount": lambda claim: format_paise(claim.amount_paise),
        "Method": lambda claim: DEPOSIT_LABELS[claim.method],
        "Claimed": lambda claim: format_time(claim.created_at),
        "State": lambda claim: render_state(claim.state),
    }
    details = {"Rejection reason": lambda claim: claim.rejection_reason}
    actions = [
        Action(
            "approve",
            "Approve",
            lambda claim, _form: approve_deposit_claim(claim.id),
            is_available=is_pending,
            description="Credits the agency. Find the reference and amount on the bank statement first.",
        ),
        Action(
            "reject",
            "Reject",
            lambda claim, form: reject_deposit_claim(claim.id, form.reason.data),
            form_class=SharedReasonForm,
            is_available=is_pending,
            is_destructive=True,
        ),
    ]

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [DepositClaim.bank_reference]

    def list_uploads(self, row: DepositClaim) -> dict[str, Upload | None]:
        return {"Deposit slip": row.slip_upload}
