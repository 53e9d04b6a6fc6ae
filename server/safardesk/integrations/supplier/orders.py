"""A supplier's record of a sale, and the changes made to it."""

from datetime import date
from enum import StrEnum
from typing import Any, Literal

from pydantic import AwareDatetime, Field

from safardesk.core.schema import Paise, Schema
from safardesk.integrations.supplier.offers import AddOn, Gender, PriceLine, TravellerType

RefundStatus = Literal["pending", "completed"]


class OrderState(StrEnum):
    HELD = "held"
    CONFIRMING = "confirming"
    CONFIRMED = "confirmed"
    FAILED = "failed"
    EXPIRED = "expired"
    RELEASED = "released"
    CANCELLED = "cancelled"


class ChangeKind(StrEnum):
    CANCEL = "cancel"
    REISSUE = "reissue"
    MODIFY = "modify"


class OrderTraveller(Schema):
    type: TravellerType
    title: str
    first_name: str
    last_name: str = Field(description="Empty where the ID has none")
    gender: Gender
    dob: date | None = None
    passport_no: str | None = None
    passport_expiry: date | None = None
    nationality: str | None = None
    pan: str | None = None


class OrderContact(Schema):
    mobile: str
    email: str


class OrderGstDetails(Schema):
    gstin: str
    company_name: str
    address: str
    mobile: str
    email: str


class AddOnSelection(Schema):
    traveller_index: int = Field(ge=0, le=99)
    code: str = Field(max_length=200)


class OrderRequest(Schema):
    quote_id: str
    expected_net_paise: Paise = Field(description="Without add-ons")
    travellers: list[OrderTraveller]
    contact: OrderContact
    gst: OrderGstDetails | None = None
    add_ons: list[AddOnSelection] = []
    extras: dict[str, Any] = Field({}, description="The product's own fields, such as special requests")


class ConfirmRequest(Schema):
    max_net_paise: Paise


class Ticket(Schema):
    traveller_index: int
    part_index: int = 0
    segment_index: int = 0
    pnr: str
    number: str


class SupplierChange(Schema):
    change_reference: str
    state: Literal["requested", "completed", "rejected"]
    penalty_paise: Paise
    refund_status: RefundStatus | None = None


class SupplierCancellation(Schema):
    """A cancellation of the whole order that the supplier made itself."""

    penalty_paise: Paise
    refund_status: RefundStatus


class SupplierOrder(Schema):
    client_reference: str
    supplier_ref: str
    version: int = Field(description="Increases with every update")
    state: OrderState
    updated_at: AwareDatetime
    expires_at: AwareDatetime | None = Field(None, description="The end of the supplier's hold")
    net_paise: Paise = 0
    failure_code: str | None = None
    pnr: str | None = Field(None, description="The PNR, voucher or policy number")
    tickets: list[Ticket] = []
    failed_add_ons: list[AddOnSelection] = []
    details: dict[str, Any] | None = Field(None, description="The product's current details")
    changes: list[SupplierChange] = []
    cancellation: SupplierCancellation | None = None


class SupplierOrderPage(Schema):
    items: list[SupplierOrder]
    next_cursor: str | None


class NameCorrection(Schema):
    traveller_index: int
    first_name: str
    last_name: str


class SupplierChangeQuoteRequest(Schema):
    kind: ChangeKind
    traveller_indexes: list[int] | None = Field(None, description="cancel; null is all that remain")
    part_indexes: list[int] | None = Field(None, description="cancel and reissue; null is all that remain")
    offer_id: str | None = Field(None, description="reissue: the offer that replaces the parts")
    add_ons: list[AddOnSelection] = Field([], description="modify: add-ons of the order's quote to add")
    name_corrections: list[NameCorrection] = Field([], description="modify")
    contact: OrderContact | None = Field(None, description="modify")


class SupplierChangeQuote(Schema):
    change_quote_id: str
    expires_at: AwareDatetime
    penalty_paise: Paise
    fare_difference_paise: Paise = Field(
        0, description="reissue: the rise in net; modify: the add-ons' price"
    )
    refund_paise: Paise = 0
    details: dict[str, Any] | None = Field(None, description="reissue: the whole order's new details")
    price_lines: list[PriceLine] = Field([], description="reissue: the new lines of the replaced parts")
    add_ons: list[AddOn] = Field([], description="modify: the selected add-ons, in the request's order")


class SupplierChangeRequest(Schema):
    change_quote_id: str
    max_penalty_paise: Paise
    max_charge_paise: Paise


class SupplierEvent(Schema):
    """A webhook: `order.updated` has `data.clientReference`; `bus.position` has the position."""

    type: str
    data: dict[str, Any]
