"""The daily comparison of the gateway's payments with our top-ups."""

from uuid import UUID

import structlog
from sqlalchemy import select

from safardesk.core.clock import get_now
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.gateway import get_gateway
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import RECONCILIATION_PERIOD, open_first_case
from safardesk.wallet.models import TopUp, TopUpState
from safardesk.wallet.settlement import lock_top_up
from safardesk.wallet.top_ups import POLL_DURATION, report_uncredited_payments

logger = structlog.get_logger()


def reconcile_payments() -> None:
    """Check recent settled top-ups. An unsettled one is polled by its own job."""
    created_since = get_now() - POLL_DURATION - RECONCILIATION_PERIOD
    statement = select(TopUp.id).where(TopUp.state == TopUpState.SETTLED, TopUp.created_at >= created_since)
    top_up_ids = db.session.scalars(statement).all()
    db.session.commit()
    for top_up_id in top_up_ids:
        try:
            _reconcile_top_up(top_up_id)
        except IntegrationError as error:
            logger.error("payment_reconciliation_failed", top_up_id=str(top_up_id), cause=error.message)


def _reconcile_top_up(top_up_id: UUID) -> None:
    try:
        order = get_gateway().get_order(str(top_up_id))
    except IntegrationError as error:
        if error.vendor_code != "not_found":
            raise
        order = None
    _, top_up = lock_top_up(top_up_id)
    captures = [(payment.id, payment.amount_paise) for payment in order.captured_payments] if order else []
    if (top_up.gateway_payment_id, top_up.amount_paise) not in captures:
        description = (
            f"Payment {top_up.gateway_payment_id} was credited with {format_paise(top_up.amount_paise)}, "
            "but the gateway shows no such capture"
        )
        open_first_case(CaseKind.PAYMENT_MISMATCH, top_up.id, top_up.agency_id, description)
    if order:
        report_uncredited_payments(top_up, order)
    db.session.commit()
