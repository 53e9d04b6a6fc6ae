"""Applies the gateway's payments to top-ups. Each captured payment id is credited once."""

from uuid import UUID, uuid5

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Agency
from safardesk.core.database import get_row, lock_row
from safardesk.core.errors import ConflictError
from safardesk.core.jobs import schedule_job
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.integrations.gateway import GatewayEvent, GatewayPayment, PaymentMethod, get_gateway
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import close_case, open_case
from safardesk.wallet.entries import lock_source_entry, reject_pending_entry
from safardesk.wallet.ledger import post_ledger_entry
from safardesk.wallet.models import GatewayWebhook, LedgerEntry, LedgerEntryType, TopUp, TopUpState

METHOD_LABELS = {
    PaymentMethod.CREDIT_CARD: "Credit card",
    PaymentMethod.DEBIT_CARD: "Debit card",
    PaymentMethod.UPI: "UPI",
    PaymentMethod.NET_BANKING: "Net banking",
    PaymentMethod.WALLET: "Wallet",
    PaymentMethod.EMI: "EMI",
    PaymentMethod.PAY_LATER: "Pay later",
}


def describe_top_up(method: PaymentMethod) -> str:
    return f"{METHOD_LABELS[method]} top-up"


def find_top_up(order_reference: str) -> TopUp | None:
    try:
        return db.session.get(TopUp, UUID(order_reference))
    except ValueError:
        return None


def lock_top_up(top_up_id: UUID) -> tuple[Agency, TopUp]:
    agency = lock_agency(get_row(TopUp, top_up_id).agency_id)
    return agency, lock_row(TopUp, top_up_id)


def is_payment_credited(payment_id: str) -> bool:
    return bool(db.session.scalar(select(exists().where(LedgerEntry.gateway_payment_id == payment_id))))


def end_unpaid_top_up(top_up: TopUp, state: TopUpState, failure_reason: str | None) -> None:
    """Mark a pending top-up as unpaid. A later capture still settles it."""
    if top_up.state is TopUpState.PENDING:
        top_up.state = state
        top_up.failure_reason = failure_reason
        reject_pending_entry(lock_source_entry(top_up.id, LedgerEntryType.TOPUP))


def settle_payment(agency: Agency, top_up: TopUp, payment: GatewayPayment) -> None:
    """Credit a captured payment, unless it is credited already. The caller holds both locks."""
    if is_payment_credited(payment.id):
        return
    if top_up.state is TopUpState.SETTLED:
        # The customer paid one order twice, and both amounts are theirs.
        entry = LedgerEntry(type=LedgerEntryType.TOPUP, source_id=uuid5(top_up.id, payment.id))
    else:
        entry = lock_source_entry(top_up.id, LedgerEntryType.TOPUP)
        top_up.state = TopUpState.SETTLED
        top_up.amount_paise = payment.amount_paise
        top_up.method = payment.method
        top_up.gateway_payment_id = payment.id
        top_up.failure_reason = None
        schedule_job(top_up)
    entry.amount_paise = payment.amount_paise
    entry.description = describe_top_up(payment.method)
    entry.gateway_payment_id = payment.id
    post_ledger_entry(agency, entry)
    close_case(CaseKind.WEBHOOK_MISSING, top_up.id, f"Payment {payment.id} was credited")


def _apply_payment(top_up_id: UUID, payment: GatewayPayment) -> None:
    agency, top_up = lock_top_up(top_up_id)
    if payment.status == "failed":
        end_unpaid_top_up(top_up, TopUpState.FAILED, payment.failure_reason)
    elif payment.amount_paise == top_up.amount_paise:
        settle_payment(agency, top_up, payment)
    else:
        description = (
            f"The webhook of payment {payment.id} reports {format_paise(payment.amount_paise)} "
            f"for a top-up of {format_paise(top_up.amount_paise)}"
        )
        open_case(CaseKind.PAYMENT_MISMATCH, top_up.id, agency.id, description)


def receive_gateway_event(event: GatewayEvent) -> None:
    """Store the event and apply it, in one transaction that commits before the acknowledgement."""
    payment = event.data
    statement = insert(GatewayWebhook).values(
        payment_id=payment.id, type=event.type, amount_paise=payment.amount_paise, body=event.to_json_object()
    )
    is_new = db.session.scalar(statement.on_conflict_do_nothing().returning(GatewayWebhook.id)) is not None
    if not is_new:
        return
    if top_up := find_top_up(payment.order_reference):
        _apply_payment(top_up.id, payment)
    elif payment.status == "captured":
        description = f"Payment {payment.id} of {format_paise(payment.amount_paise)} matches no top-up"
        open_case(CaseKind.PAYMENT_MISMATCH, payment.order_reference, None, description)
    db.session.commit()


def fetch_captured_payments(top_up_id: UUID) -> list[GatewayPayment]:
    """Ask the gateway what it captured for the top-up, and raise a 409 if it captured nothing."""
    db.session.commit()
    payments = get_gateway().get_order(str(top_up_id)).captured_payments
    if not payments:
        raise ConflictError(f"gateway has no captured payment for top-up {top_up_id}")
    return payments


def settle_from_gateway(top_up_id: UUID, resolution: str) -> None:
    """Resolve the top-up's cases by crediting what the gateway says that it captured."""
    payments = fetch_captured_payments(top_up_id)
    agency, top_up = lock_top_up(top_up_id)
    for kind in (CaseKind.WEBHOOK_MISSING, CaseKind.PAYMENT_MISMATCH):
        close_case(kind, top_up_id, resolution)
    for payment in payments:
        settle_payment(agency, top_up, payment)
    db.session.commit()
