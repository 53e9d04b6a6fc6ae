from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.config import get_settings
from safardesk.core.api import validate_endpoint
from safardesk.core.database import get_row
from safardesk.core.idempotency import IdempotencyHeaders, identify_request
from safardesk.core.pagination import PageQuery
from safardesk.core.schema import EmptyResponse
from safardesk.integrations.gateway import GatewayEvent
from safardesk.integrations.webhooks import read_signed_webhook
from safardesk.wallet import deposits, entries, settlement, top_ups
from safardesk.wallet.models import TopUp
from safardesk.wallet.schemas import (
    BankAccountResponse,
    DepositClaimPage,
    DepositClaimRequest,
    DepositClaimResponse,
    LedgerPage,
    LedgerQuery,
    TopUpRequest,
    TopUpResponse,
    WalletResponse,
)

blueprint = Blueprint("wallet", __name__)


@blueprint.get("/wallet")
@require_user()
@validate_endpoint
def get_wallet() -> WalletResponse:
    return WalletResponse.model_validate(get_current_user().agency)


@blueprint.get("/ledger-entries")
@require_user()
@validate_endpoint
def list_ledger_entries(query: LedgerQuery) -> LedgerPage:
    return entries.list_ledger_entries(get_current_user().agency_id, query)


@blueprint.post("/top-ups")
@require_user()
@validate_endpoint
def create_top_up(json: TopUpRequest, headers: IdempotencyHeaders) -> TopUpResponse:
    user = get_current_user()
    identity = identify_request(user.agency_id, headers, json)
    return TopUpResponse.model_validate(top_ups.create_top_up(user, identity, json))


@blueprint.get("/top-ups/<uuid:top_up_id>")
@require_user()
@validate_endpoint
def get_top_up(top_up_id: UUID) -> TopUpResponse:
    return TopUpResponse.model_validate(get_row(TopUp, top_up_id, agency_id=get_current_user().agency_id))


@blueprint.post("/webhooks/gateway")
@validate_endpoint
def receive_gateway_webhook() -> EmptyResponse:
    event = read_signed_webhook(get_settings().gateway_webhook_secret, GatewayEvent)
    settlement.receive_gateway_event(event)
    return EmptyResponse()


@blueprint.get("/bank-account")
@require_user()
@validate_endpoint
def get_bank_account() -> BankAccountResponse:
    """The platform's account, into which agencies deposit."""
    return BankAccountResponse.model_validate(get_settings().bank_account)


@blueprint.get("/deposit-claims")
@require_user()
@validate_endpoint
def list_deposit_claims(query: PageQuery) -> DepositClaimPage:
    return deposits.list_deposit_claims(get_current_user().agency_id, query)


@blueprint.post("/deposit-claims")
@require_user()
@validate_endpoint
def create_deposit_claim(json: DepositClaimRequest, headers: IdempotencyHeaders) -> DepositClaimResponse:
    user = get_current_user()
    identity = identify_request(user.agency_id, headers, json)
    return DepositClaimResponse.model_validate(deposits.create_deposit_claim(user, identity, json))
