"""Holding and reading a package. Paying and confirming it are those of any atomic booking group."""

from datetime import date
from uuid import UUID

from safardesk.accounts.models import User
from safardesk.bookings.hold import hold_booking_group
from safardesk.bookings.hold_validation import CHILD_MIN_AGE
from safardesk.bookings.models import Booking, BookingGroup
from safardesk.core.database import get_row
from safardesk.core.errors import InvalidFieldsError
from safardesk.core.idempotency import RequestIdentity
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.packages.models import Package
from safardesk.packages.schemas import PackageRequest, PackageResponse
from safardesk.pricing.service import calculate_markup_paise, find_markup_rule
from safardesk.products.hotels.schemas import Stay

ITEM_PRODUCTS = (Product.FLIGHT, Product.HOTEL, Product.TRANSFER, Product.ACTIVITY)


def hold_package(user: User, request: PackageRequest, identity: RequestIdentity) -> BookingGroup:
    return hold_booking_group(user, request, identity, lambda group: _create_package(group, request))


def get_package(agency_id: UUID, package_id: UUID) -> Package:
    return get_row(Package, package_id, agency_id=agency_id)


def serialize_package(package: Package) -> PackageResponse:
    return PackageResponse(
        id=package.id,
        title=package.group.title,
        status=package.status,
        start_date=package.start_date,
        destinations=package.destinations,
        paid_at=package.group.paid_at,
        markup_paise=package.group.markup_paise,
        total_paise=package.total_paise,
        bookings=package.bookings,
    )


def _create_package(group: BookingGroup, request: PackageRequest) -> None:
    _validate_items(group.bookings, request)
    group.is_atomic = True
    group.title = request.title
    group.markup_paise = (
        _calculate_default_markup_paise(group) if request.markup_paise is None else request.markup_paise
    )
    for booking in group.bookings:
        booking.package_id = group.id
        for booking_date in booking.dates:
            booking_date.package_id = group.id
        booking.markup_paise = 0
    db.session.add(
        Package(
            id=group.id,
            agency_id=group.agency_id,
            start_date=request.start_date,
            destinations=[destination.to_json_object() for destination in request.destinations],
        )
    )


def _validate_items(bookings: list[Booking], request: PackageRequest) -> None:
    errors = {
        f"items.{booking.item_index}.quoteId": "not_for_package"
        for booking in bookings
        if booking.product not in ITEM_PRODUCTS
    }
    start_day = 0
    for index, destination in enumerate(request.destinations):
        stays = [
            _get_day_range(booking, request.start_date)
            for booking in bookings
            if booking.product is Product.HOTEL and booking.item_index in destination.item_indexes
        ]
        if stays != [(start_day, start_day + destination.nights)]:
            errors[f"destinations.{index}"] = "needs_hotel"
        elif max(destination.item_indexes) >= len(bookings):
            errors[f"destinations.{index}.itemIndexes"] = "unknown_item"
        start_day += destination.nights
    if errors:
        raise InvalidFieldsError(errors)


def _get_day_range(booking: Booking, start_date: date) -> tuple[int, int]:
    return (booking.travel_date - start_date).days, (booking.last_travel_date - start_date).days


def _calculate_default_markup_paise(group: BookingGroup) -> int:
    # Only a hotel's details are sure to cover the whole party.
    hotel = next(booking for booking in group.bookings if booking.product is Product.HOTEL)
    stay = Stay.model_validate(hotel.details)
    infant_count = sum(age < CHILD_MIN_AGE for room in stay.rooms for age in room.child_ages)
    return calculate_markup_paise(
        find_markup_rule(group.agency_id, Product.PACKAGE),
        sum(booking.net_paise for booking in group.bookings),
        stay.guest_count - infant_count,
    )
