"""Creates a gateway order, and polls it in case its webhook never arrives."""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import structlog

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import User
from safardesk.config import get_settings
from safardesk.core.clock import get_now
from safardesk.core.errors import InvalidFieldsError
from safardesk.core.idempotency import RequestIdentity, find_replayed_row
from safardesk.core.jobs import Job, calculate_retry_time
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.gateway import GatewayOrder, GatewayOrderRequest, get_gateway
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import open_case
from safardesk.wallet.entries import add_pending_entry
from safardesk.wallet.models import LedgerEntry, LedgerEntryType, TopUp, TopUpState
from safardesk.wallet.schemas import TopUpRequest
from safardesk.wallet.settlement import describe_top_up, end_unpaid_top_up, is_payment_credited, lock_top_up

CHECKOUT_DURATION = timedelta(minutes=30)
FIRST_POLL_DELAY = timedelta(minutes=1)
MAX_POLL_DELAY = timedelta(hours=1)
POLL_DURATION = timedelta(days=3)
WEBHOOK_TIMEOUT = timedelta(minutes=15)

# Takes the agency id, the booking group id and the expected payable paise.
PayBookingGroup = Callable[[UUID, UUID, int], object]

logger = structlog.get_logger()


def _create_gateway_order(user: User, top_up_id: UUID, request: TopUpRequest) -> GatewayOrder:
    order_request = GatewayOrderRequest(
        amount_paise=request.amount_paise,
        method=request.method,
        customer_reference=str(user.agency_id),
        customer_name=user.agency.name,
        return_url=f"{get_settings().app_link_url}top-ups/{top_up_id}",
        expires_at=get_now() + CHECKOUT_DURATION,
    )
    db.session.commit()
    return get_gateway().create_order(str(top_up_id), order_request)


def create_top_up(user: User, identity: RequestIdentity, request: TopUpRequest) -> TopUp:
    if request.booking_group_id and request.expected_payable_paise is None:
        raise InvalidFieldsError({"expectedPayablePaise": "missing"})
    if top_up := find_replayed_row(TopUp, identity):
        return top_up
    # The order comes before our row: nobody can pay it until this request returns its URL.
    order = _create_gateway_order(user, identity.resource_id, request)

    lock_agency(user.agency_id)
    if top_up := find_replayed_row(TopUp, identity):
        return top_up
    top_up = TopUp(
        id=identity.resource_id,
        request_hash=identity.request_hash,
        agency_id=user.agency_id,
        user_id=user.id,
        checkout_url=order.checkout_url,
        next_attempt_at=get_now() + FIRST_POLL_DELAY,
        **request.model_dump(by_alias=False),
    )
    db.session.add(top_up)
    add_pending_entry(
        LedgerEntry(
            agency_id=user.agency_id,
            type=LedgerEntryType.TOPUP,
            amount_paise=top_up.amount_paise,
            description=describe_top_up(top_up.method),
            source_id=top_up.id,
        )
    )
    db.session.commit()
    return top_up


def report_uncredited_payments(top_up: TopUp, order: GatewayOrder) -> None:
    """Open a case for a capture whose webhook is overdue. The caller holds the lock, and commits."""
    for payment in order.captured_payments:
        if payment.completed_at + WEBHOOK_TIMEOUT <= get_now() and not is_payment_credited(payment.id):
            description = f"Payment {payment.id} was captured, but no valid webhook arrived"
            open_case(CaseKind.WEBHOOK_MISSING, top_up.id, top_up.agency_id, description)


def _apply_polled_order(top_up_id: UUID, order: GatewayOrder) -> None:
    _, top_up = lock_top_up(top_up_id)
    report_uncredited_payments(top_up, order)
    if order.captured_payments:
        return
    if order.payments:
        end_unpaid_top_up(top_up, TopUpState.FAILED, order.payments[-1].failure_reason)
    elif top_up.created_at + CHECKOUT_DURATION <= get_now():
        end_unpaid_top_up(top_up, TopUpState.ABANDONED, None)


def _poll_gateway(top_up: TopUp) -> datetime | None:
    is_last_poll = top_up.created_at + POLL_DURATION <= get_now()
    try:
        _apply_polled_order(top_up.id, get_gateway().get_order(str(top_up.id)))
    except IntegrationError as error:
        logger.warning("top_up_poll_failed", top_up_id=str(top_up.id), cause=error.message)
        if is_last_poll:
            description = "The gateway did not report the outcome of this top-up within 3 days"
            open_case(CaseKind.PAYMENT_MISMATCH, top_up.id, top_up.agency_id, description)
    db.session.commit()
    return None if is_last_poll else calculate_retry_time(top_up.created_at, max_delay=MAX_POLL_DELAY)


def advance_top_up(pay_booking_group: PayBookingGroup, top_up_id: UUID) -> datetime | None:
    top_up = db.session.get_one(TopUp, top_up_id)
    db.session.commit()
    if top_up.state is not TopUpState.SETTLED:
        return _poll_gateway(top_up)
    if top_up.booking_group_id and top_up.expected_payable_paise is not None:
        pay_booking_group(top_up.agency_id, top_up.booking_group_id, top_up.expected_payable_paise)
    return None


def create_top_up_job(pay_booking_group: PayBookingGroup) -> Job:
    return Job(TopUp, partial(advance_top_up, pay_booking_group), queue="payments")
