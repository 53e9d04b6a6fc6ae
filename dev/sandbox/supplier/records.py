"""What the sandbox stores about searches, quotes and orders."""

from typing import ClassVar, Self

from pydantic import AwareDatetime

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import StockUnit
from dev.sandbox.state import get_store
from dev.sandbox.store import Document
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import AddOn, PenaltyTier, PriceLine, SupplierQuote
from safardesk.integrations.supplier.orders import (
    OrderRequest,
    SupplierChangeQuote,
    SupplierChangeQuoteRequest,
    SupplierOrder,
)


class Record(Schema):
    collection: ClassVar[str]

    supplier_id: str
    id: str

    @classmethod
    def find(cls, supplier_id: str, record_id: str) -> Self | None:
        document = get_store().get(cls.collection, f"{supplier_id}/{record_id}")
        return cls.model_validate(document) if document else None

    @classmethod
    def get(cls, supplier_id: str, record_id: str) -> Self:
        record = cls.find(supplier_id, record_id)
        if record is None:
            raise RefusalError("not_found", f"{cls.collection} has no record with id={record_id}")
        return record

    def save(self) -> None:
        get_store().put(self.collection, f"{self.supplier_id}/{self.id}", self.to_json_object())


class SearchRecord(Record):
    collection = "searches"

    product: Product
    criteria: Document

    @property
    def context(self) -> Document:
        return {"supplierId": self.supplier_id, "product": self.product, "criteria": self.criteria}


class PartTerms(Schema):
    """The policies of the offer that a part came from, and that offer's whole net."""

    net_paise: int
    cancellation_policy: list[PenaltyTier] | None
    reissue_policy: list[PenaltyTier] | None


class QuoteRecord(Record):
    collection = "quotes"

    context: Document
    quote: SupplierQuote
    terms_by_part: dict[int, PartTerms]


class OrderAddOn(Schema):
    traveller_index: int
    add_on: AddOn


class OrderRecord(Record):
    """Its `id` is the client reference. A reference that was released unseen has no `request`."""

    collection = "orders"

    context: Document
    order: SupplierOrder
    request: OrderRequest | None = None
    # Cancelled lines, add-ons and seats are removed from these lists.
    price_lines: list[PriceLine] = []
    add_ons: list[OrderAddOn] = []
    stock_units: list[StockUnit] = []
    terms_by_part: dict[int, PartTerms] = {}
    ticketing_ends_at: AwareDatetime | None = None
    change_quote_ids: dict[str, str] = {}

    # Totals that tests compare with the ledger.
    confirm_call_count: int = 0
    issue_count: int = 0
    charged_paise: int = 0
    refunded_paise: int = 0


class ChangeQuoteRecord(Record):
    collection = "change_quotes"

    client_reference: str
    order_version: int
    request: SupplierChangeQuoteRequest
    quote: SupplierChangeQuote
    new_terms_by_part: dict[int, PartTerms] = {}
