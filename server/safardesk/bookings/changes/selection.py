"""Which of a booking's price lines and add-ons a change covers."""

from dataclasses import dataclass

from safardesk.bookings.models import Booking, BookingAddOn, BookingPriceLine
from safardesk.integrations.supplier.orders import SupplierChangeQuoteRequest


@dataclass(frozen=True)
class Selection:
    lines: list[BookingPriceLine]
    remaining_lines: list[BookingPriceLine]
    # Those whose traveller has no remaining line in the parts that they cover.
    add_ons: list[BookingAddOn]

    @property
    def part_indexes(self) -> list[int]:
        return sorted({line.part_index for line in self.lines})

    @property
    def net_paise(self) -> int:
        return sum(line.base_fare_paise + line.tax_paise for line in self.lines)

    @property
    def add_ons_paise(self) -> int:
        return sum(add_on.price_paise for add_on in self.add_ons)

    @property
    def commission_paise(self) -> int:
        return sum(line.commission_paise for line in self.lines)


def has_line(lines: list[BookingPriceLine], traveller_index: int, part_index: int | None = None) -> bool:
    """Whether the traveller travels in the part, or in any part if `part_index` is None."""
    return any(
        line.traveller_index in (None, traveller_index) and part_index in (None, line.part_index)
        for line in lines
    )


def select_lines(booking: Booking, request: SupplierChangeQuoteRequest) -> Selection:
    lines = [
        line
        for line in booking.price_lines
        if (request.traveller_indexes is None or line.traveller_index in request.traveller_indexes)
        and (request.part_indexes is None or line.part_index in request.part_indexes)
    ]
    remaining_lines = [line for line in booking.price_lines if line not in lines]
    add_ons = [
        add_on
        for add_on in booking.add_ons
        if not add_on.is_failed and not has_line(remaining_lines, add_on.traveller_index, add_on.part_index)
    ]
    return Selection(lines, remaining_lines, add_ons)
