"""The words by which a booking is found: its reference, PNR, travellers' names and phone number."""

import re
from collections.abc import Iterable
from contextlib import suppress

import phonenumbers
from sqlalchemy import DateTime, Text, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from safardesk.bookings.models import Booking, BookingSearchTerm
from safardesk.core.database import execute_without_flush, get_table

PHONE_PATTERN = re.compile(r"\+?[0-9 ()-]+")
IGNORED_WORDS = {"sd", "mr", "ms", "mrs", "mstr", "miss"}
INDIAN_MOBILE_LENGTH = 10
PHONE_SUFFIX_LENGTHS = (4, 5)

INSERT_TERMS = (
    insert(get_table(BookingSearchTerm))
    .from_select(
        ["booking_id", "agency_id", "created_at", "term"],
        select(
            bindparam("booking_id", type_=Uuid),
            bindparam("agency_id", type_=Uuid),
            bindparam("created_at", type_=DateTime(timezone=True)),
            func.unnest(bindparam("terms", type_=ARRAY(Text))),
        ),
    )
    .on_conflict_do_nothing()
)


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", text.lower())


def parse_search_text(text: str) -> list[str]:
    """Return the prefixes that a matching booking's terms must cover."""
    if not PHONE_PATTERN.fullmatch(text):
        words = split_words(text)
        return [word for word in words if word not in IGNORED_WORDS] or words
    digits = re.sub(r"[^0-9]", "", text)
    if text.startswith("+") or len(digits) > INDIAN_MOBILE_LENGTH:
        with suppress(phonenumbers.NumberParseException):
            return [str(phonenumbers.parse(text, "IN").national_number)]
    return [digits] if digits else []


def add_search_terms(booking: Booking, texts: Iterable[str]) -> None:
    """Earlier terms stay, so that a booking is still found by a name or PNR that it used to have."""
    terms = {term for text in texts for term in [*split_words(text), *parse_search_text(text)]}
    execute_without_flush(
        INSERT_TERMS,
        {
            "booking_id": booking.id,
            "agency_id": booking.agency_id,
            "created_at": booking.created_at,
            "terms": sorted(terms - {"sd"}),
        },
    )


def index_booking(booking: Booking) -> None:
    [mobile] = parse_search_text(booking.contact_mobile)
    names = [f"{traveller.first_name} {traveller.last_name}" for traveller in booking.travellers]
    suffixes = [mobile[-length:] for length in PHONE_SUFFIX_LENGTHS]
    add_search_terms(booking, [booking.reference, mobile, *suffixes, *names])
