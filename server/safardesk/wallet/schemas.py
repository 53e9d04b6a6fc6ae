from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from safardesk.core.fields import TextLine
from safardesk.core.pagination import PageQuery
from safardesk.core.schema import Paise, Schema
from safardesk.integrations.gateway import PaymentMethod
from safardesk.wallet.models import DepositMethod, LedgerEntryState, LedgerEntryType, TopUpState

MAX_TOP_UP_PAISE = 1_000_000_000

BankReference = Annotated[TextLine, AfterValidator(lambda text: text.replace(" ", "").upper())]


class WalletResponse(Schema):
    balance_paise: int
    credit_limit_paise: int


class LedgerQuery(PageQuery):
    type: LedgerEntryType | None = None
    state: LedgerEntryState | None = None
    from_date: date | None = None
    to_date: date | None = None


class LedgerEntryResponse(Schema):
    id: UUID
    type: LedgerEntryType
    state: LedgerEntryState
    amount_paise: int
    balance_after_paise: int | None
    description: str
    source_id: UUID
    booking_id: UUID | None
    gateway_payment_id: str | None
    created_at: datetime


class LedgerPage(Schema):
    items: list[LedgerEntryResponse]
    next_cursor: str | None


class TopUpRequest(Schema):
    amount_paise: int = Field(gt=0, le=MAX_TOP_UP_PAISE)
    method: PaymentMethod
    booking_group_id: UUID | None = Field(None, description="The group to pay once the top-up settles")
    expected_payable_paise: Paise | None = Field(None, description="Required with bookingGroupId")


class TopUpResponse(Schema):
    id: UUID
    state: TopUpState
    amount_paise: int
    method: PaymentMethod
    checkout_url: str
    booking_group_id: UUID | None
    gateway_payment_id: str | None
    failure_reason: str | None
    created_at: datetime


class BankAccountResponse(Schema):
    account_name: str
    account_number: str
    ifsc: str
    bank_name: str


class DepositClaimRequest(Schema):
    amount_paise: int = Field(gt=0, le=MAX_TOP_UP_PAISE)
    method: DepositMethod
    bank_reference: BankReference
    slip_upload_id: UUID


class DepositClaimResponse(Schema):
    id: UUID
    state: LedgerEntryState
    amount_paise: int
    method: DepositMethod
    bank_reference: str
    rejection_reason: str | None
    created_at: datetime


class DepositClaimPage(Schema):
    items: list[DepositClaimResponse]
    next_cursor: str | None
