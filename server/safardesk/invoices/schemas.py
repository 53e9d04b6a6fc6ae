from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Literal
from uuid import UUID

from num2words import num2words
from pydantic import Field, computed_field

from safardesk.core.fields import Gstin, StateCode, TextLine
from safardesk.core.schema import Paise, Schema
from safardesk.invoices.models import InvoiceKind, PriceMode

MAX_EXTRA_LINE_COUNT = 20
MAX_EXTRA_LINE_PAISE = 1_000_000_000


class TaxScheme(StrEnum):
    SERVICE_FEE = "service_fee"
    WHOLE_PACKAGE = "whole_package"


class ExtraLine(Schema):
    description: TextLine
    amount_paise: int = Field(gt=0, le=MAX_EXTRA_LINE_PAISE, description="Includes GST on a tax invoice")


class InvoiceRequest(Schema):
    price_mode: PriceMode = PriceMode.MARKED_UP
    tax_scheme: TaxScheme | None = Field(None, description="Makes a marked-up invoice a GST tax invoice")
    customer_name: TextLine
    customer_address: str = Field("", max_length=300)
    customer_gstin: Gstin | None = None
    customer_state_code: StateCode | None = None
    extra_lines: list[ExtraLine] = Field([], max_length=MAX_EXTRA_LINE_COUNT)
    is_replacement: bool = Field(False, description="Credit the booking's current invoice in the same step")


class CreditNoteRequest(Schema):
    amount_paise: Paise = Field(gt=0)
    reason: TextLine


class MarkupRequest(Schema):
    markup_paise: Paise


class Party(Schema):
    name: str
    address: str | None
    gstin: str | None
    state_code: str | None


class InvoiceLine(Schema):
    description: str
    note: str = ""
    sac: str | None = Field(None, description="Set on the lines that bear GST")
    amount_paise: int | None = Field(description="null on a statement without prices")


class TaxHead(Schema):
    name: Literal["CGST", "SGST", "UTGST", "IGST"]
    percent: Decimal
    amount_paise: int


class TaxBreakdown(Schema):
    place_of_supply: str = Field(description="A GST state code")
    sac: str
    percent: Decimal
    inclusive_paise: int = Field(description="The part of the total that includes GST")
    taxable_paise: int
    heads: list[TaxHead]
    round_off_paise: int


class InvoiceReference(Schema):
    id: UUID
    number: str
    issue_date: date


class InvoiceResponse(InvoiceReference):
    booking_id: UUID
    kind: InvoiceKind
    price_mode: PriceMode
    seller: Party
    customer: Party
    lines: list[InvoiceLine]
    tax: TaxBreakdown | None
    total_paise: int
    creditable_paise: int
    original: InvoiceReference | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def total_in_words(self) -> str:
        words: str = num2words(self.total_paise, lang="en_IN", to="currency", currency="INR")
        return words.removesuffix(", zero paise").replace(",", "").capitalize() + " only"


class InvoiceList(Schema):
    items: list[InvoiceResponse]
    customer_total_paise: int = Field(description="What a new invoice would bill, before extra lines")
    suggested_credit_paise: int = Field(
        description="Refunds since the current invoice, less its credit notes"
    )
