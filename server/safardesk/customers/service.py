"""Saves the travellers and GST details of each hold, and suggests them for the next one."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert

from safardesk.bookings.hold_schemas import GstDetailsRequest
from safardesk.bookings.models import Booking, BookingGroup, Traveller
from safardesk.core.clock import get_now
from safardesk.core.database import execute_without_flush, get_row, get_table
from safardesk.customers.models import GstProfile, SavedTraveller
from safardesk.customers.schemas import SuggestionQuery, TravellerSuggestionQuery
from safardesk.extensions import db

TRAVELLER_FIELDS = (
    "type",
    "title",
    "first_name",
    "last_name",
    "gender",
    "dob",
    "passport_no",
    "passport_expiry",
    "nationality",
    "pan",
)


def _build_traveller_upsert() -> Insert:
    table = get_table(SavedTraveller)
    statement = insert(table)
    # A domestic booking has no passport, and must not erase the saved one.
    known_values = {
        name: func.coalesce(statement.excluded[name], table.c[name])
        for name in (*TRAVELLER_FIELDS, "mobile", "email", "used_at")
    }
    return statement.on_conflict_do_update(
        index_elements=["agency_id", "search_name", "dob"], set_=known_values
    )


UPSERT_TRAVELLER = _build_traveller_upsert()


def _save_traveller(booking: Booking, traveller: Traveller) -> None:
    values = {name: getattr(traveller, name) for name in TRAVELLER_FIELDS} | {
        "agency_id": booking.agency_id,
        "search_name": f"{traveller.first_name} {traveller.last_name}".strip().lower(),
        "mobile": booking.contact_mobile,
        "email": booking.contact_email,
        "used_at": get_now(),
    }
    execute_without_flush(UPSERT_TRAVELLER, values)


def _save_gst_profile(agency_id: UUID, details: GstDetailsRequest) -> None:
    values = {**details.model_dump(by_alias=False), "used_at": get_now()}
    statement = insert(GstProfile).values(agency_id=agency_id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["agency_id", "gstin"], set_=values))


def save_group_customers(group: BookingGroup) -> None:
    """The caller has called `lock_holds`, and commits."""
    for booking in group.bookings:
        for traveller in booking.travellers:
            _save_traveller(booking, traveller)
        if booking.gst_details:
            _save_gst_profile(booking.agency_id, GstDetailsRequest.model_validate(booking.gst_details))


def list_saved_travellers(agency_id: UUID, query: TravellerSuggestionQuery) -> Sequence[SavedTraveller]:
    """Return the most recent travellers in whose name each typed word starts a word."""
    statement = select(SavedTraveller).filter_by(agency_id=agency_id)
    if query.type:
        statement = statement.filter_by(type=query.type)
    for word in query.text.lower().split():
        statement = statement.where(
            func.concat(" ", SavedTraveller.search_name).contains(f" {word}", autoescape=True)
        )
    return db.session.scalars(statement.order_by(SavedTraveller.used_at.desc()).limit(query.limit)).all()


def list_gst_profiles(agency_id: UUID, query: SuggestionQuery) -> Sequence[GstProfile]:
    text = query.text.strip()
    is_match = or_(
        GstProfile.gstin.istartswith(text, autoescape=True),
        GstProfile.company_name.icontains(text, autoescape=True),
    )
    statement = select(GstProfile).filter_by(agency_id=agency_id).where(is_match)
    return db.session.scalars(statement.order_by(GstProfile.used_at.desc()).limit(query.limit)).all()


def delete_saved_row(model: type[SavedTraveller | GstProfile], agency_id: UUID, row_id: UUID) -> None:
    db.session.delete(get_row(model, row_id, agency_id=agency_id))
    db.session.commit()
