"""What a product gives the sandbox's order engine."""

from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from random import Random
from typing import Any

from dev.sandbox.errors import RefusalError
from dev.sandbox.store import Document
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import HoldType, PenaltyTier, SupplierQuote
from safardesk.integrations.supplier.orders import AddOnSelection

PNR_CHARACTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


@dataclass(frozen=True)
class ProductOffer:
    # Unique within the search, and the same each time that the search is repeated.
    key: str
    net_paise: int
    commission_paise: int
    details: Document
    cancellation_policy: list[PenaltyTier] | None
    reissue_policy: list[PenaltyTier] | None = None
    hold_type: HoldType = "inventory"
    pairing_keys: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class StockUnit:
    """Something that only one order can own, such as seat `14A` of one departure."""

    group: str
    name: str
    traveller_index: int
    part_index: int = 0
    refusal_code: str = "sold_out"


def create_random(*seed_parts: object) -> Random:
    """Return a generator whose sequence depends only on `seed_parts`."""
    return Random(":".join(map(str, seed_parts)))


class SandboxProduct(ABC):
    product: Product

    @abstractmethod
    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        """Return the same offers each time for the same arguments on the same day."""

    @abstractmethod
    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        """Return the fields of a SupplierQuote, by their Python names.

        `traveller_slots` and `price_lines` are required. `details`, `hold_type` and both policies
        default to those of `offers`.
        """

    def list_stock_units(self, quote: SupplierQuote, add_ons: list[AddOnSelection]) -> list[StockUnit]:
        return []

    def count_segments(self, details: Document, part_index: int) -> int:
        """Return how many tickets one traveller gets in the part."""
        return 1

    def create_pnr(self, client_reference: str) -> str:
        return "".join(create_random("pnr", client_reference).choices(PNR_CHARACTERS, k=6))

    def add_confirmation_details(self, details: Document, client_reference: str) -> Document:
        """Return `details` with what is known only once the order is confirmed, such as a vehicle."""
        return details

    def replace_parts(self, details: Document, part_indexes: list[int], new_details: Document) -> Document:
        """Return the order's details after a reissue to the offer that has `new_details`."""
        raise RefusalError("not_allowed", f"product={self.product} has no reissue")

    def shift_schedule(self, details: Document, minutes: int) -> Document:
        raise RefusalError("not_allowed", f"product={self.product} has no schedule")

    def list_catalog_items(self, supplier_id: str, kind: str) -> list[Document] | None:
        """Return the whole catalogue, or None if `kind` is not one of this product's."""
        return None
