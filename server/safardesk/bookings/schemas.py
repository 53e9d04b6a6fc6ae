"""Bookings as the app reads them. The app stores these, so they carry no passport number."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from safardesk.bookings.changes.schemas import BookingChangeResponse
from safardesk.bookings.models import Actor, BookingStatus, FailureCode
from safardesk.bookings.quote_schemas import BookingTerms
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import AddOn, PriceLine, TravellerType
from safardesk.integrations.supplier.orders import OrderGstDetails, Ticket


class TravellerResponse(Schema):
    index: int
    type: TravellerType
    label: str | None
    title: str
    first_name: str
    last_name: str
    is_cancelled: bool


class BookingAddOnResponse(AddOn):
    traveller_index: int
    is_failed: bool


class BookingEventResponse(Schema):
    created_at: datetime
    status: BookingStatus
    actor: Actor


class BookingSummary(Schema):
    id: UUID
    group_id: UUID
    package_id: UUID | None
    reference: str
    product: Product
    status: BookingStatus
    failure_code: FailureCode | None
    product_state: str | None
    title: str
    caption: str
    starts_at: datetime
    travel_date: date
    last_travel_date: date
    pnr: str | None
    hold_expires_at: datetime
    customer_total_paise: int
    travellers: list[TravellerResponse]


class BookingResponse(BookingSummary):
    created_at: datetime
    criteria: dict[str, Any]
    details: dict[str, Any]
    extras: dict[str, Any]
    terms: BookingTerms
    net_paise: int
    add_ons_paise: int
    payable_paise: int
    commission_paise: int
    markup_paise: int
    sell_paise: int
    penalty_paise: int
    package_markup_paise: int | None
    changed_net_paise: int | None
    price_lines: list[PriceLine]
    add_ons: list[BookingAddOnResponse]
    contact_mobile: str
    contact_email: str
    gstin: str | None
    gst_details: OrderGstDetails | None
    supplier_ref: str | None
    tickets: list[Ticket]
    events: list[BookingEventResponse]
    changes: list[BookingChangeResponse]
    travel_dates: list[date]
    cancelled_part_indexes: list[int]
    free_cancel_until: datetime | None
    schedule_changed_at: datetime | None


class GroupBookingResponse(BookingSummary):
    payable_paise: int
    changed_net_paise: int | None
    terms: BookingTerms


class BookingGroupResponse(Schema):
    id: UUID
    title: str
    is_atomic: bool
    paid_at: datetime | None
    hold_expires_at: datetime
    payable_paise: int
    customer_total_paise: int
    bookings: list[GroupBookingResponse]
