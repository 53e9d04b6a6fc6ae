"""What the customer pays for: one booking, or all of a package."""

from dataclasses import dataclass
from datetime import datetime

from safardesk.bookings.changes.models import BookingChange
from safardesk.bookings.models import Booking
from safardesk.core.product import Product
from safardesk.integrations.supplier.orders import ChangeKind


@dataclass(frozen=True)
class Sale:
    bookings: list[Booking]
    product: Product
    title: str
    markup_paise: int

    @property
    def booking(self) -> Booking:
        """The booking that the sale's invoices refer to."""
        return self.bookings[0]

    @property
    def cancellations(self) -> list[BookingChange]:
        changes = [change for booking in self.bookings for change in booking.changes]
        return [change for change in changes if change.kind is ChangeKind.CANCEL and change.applied_at]

    @property
    def fare_paise(self) -> int:
        """Net plus add-ons of the bookings that stand."""
        cancelled_paise = sum(change.paid_paise for change in self.cancellations if not change.is_partial)
        return sum(booking.payable_paise for booking in self.bookings) - cancelled_paise

    @property
    def penalty_paise(self) -> int:
        # A booking's own penalty already includes its partial cancellations.
        kept_paise = sum(
            change.paid_paise - change.refund_paise for change in self.cancellations if not change.is_partial
        )
        return sum(booking.penalty_paise for booking in self.bookings) + kept_paise

    @property
    def customer_total_paise(self) -> int:
        return self.fare_paise + self.markup_paise + self.penalty_paise

    def sum_refunds_paise(self, since: datetime) -> int:
        return sum(
            change.refund_paise
            for change in self.cancellations
            if change.applied_at and change.applied_at > since
        )

    def describe_trip(self) -> str:
        """Return the date, confirmation number and travellers, as one line."""
        booking = self.booking
        names = dict.fromkeys(
            f"{traveller.title} {traveller.first_name} {traveller.last_name}".strip()
            for part in self.bookings
            for traveller in part.travellers
            if not traveller.is_cancelled
        )
        travel_date = min(part.travel_date for part in self.bookings)
        is_package = self.product is Product.PACKAGE
        reference = booking.reference if is_package else booking.pnr or booking.reference
        return f"{travel_date:%d %b %Y} · {reference} · {', '.join(names)}"


def get_sale(booking: Booking) -> Sale:
    group = booking.group
    if not group.is_atomic:
        return Sale([booking], booking.product, booking.title, booking.markup_paise)
    markup_paise = group.markup_paise + sum(part.markup_paise for part in group.bookings)
    return Sale(list(group.bookings), Product.PACKAGE, group.title, markup_paise)
