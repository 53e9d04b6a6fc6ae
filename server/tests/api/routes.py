"""Who may call each route. `<name>` in a path or body is the id of one of the agency's records."""

from dataclasses import dataclass

from safardesk.accounts.models import Role
from tests.support.flights import OUTBOUND
from tests.support.records import build_hold_request

ALL_ROLES = tuple(Role)
OWNER_ONLY = (Role.OWNER,)
FLIGHT_SEARCH = {"product": "flight", "criteria": {"legs": [OUTBOUND]}}
PERIOD = {"fromDate": "2027-03-01", "toDate": "2027-03-31"}


@dataclass(frozen=True)
class Access:
    roles: tuple[Role, ...] = ALL_ROLES
    body: dict | None = None
    query: dict | None = None
    # What another agency's owner gets for the same request. None where it names no record.
    other_agency_status: int | None = None
    # Replaces the route's path, where its parameters are not the names of `create_records`.
    path: str | None = None


def create_record_access(body=None, **fields):
    return Access(body=body, other_agency_status=404, **fields)


# These take a password, a code, a signature or a token of their own, or reveal nothing.
PUBLIC_ROUTES = {
    "POST /auth/register",
    "POST /auth/verify",
    "POST /auth/resend",
    "POST /auth/sign-in",
    "POST /auth/forgot-password",
    "POST /auth/reset-password",
    "POST /webhooks/gateway",
    "POST /webhooks/suppliers/<supplier_id>",
    "GET /health",
    "GET /ready",
    "GET /metrics",
}

ACCESS_BY_ROUTE = {
    "POST /auth/change-password": Access(),
    "POST /auth/sign-out": Access(),
    "GET /me": Access(),
    "GET /me/deletion": Access(),
    "PUT /me/deletion": Access(),
    "DELETE /me/deletion": Access(),
    "POST /uploads": Access(),
    "GET /home": Access(),
    # Agency
    "PUT /agency/kyc": Access(OWNER_ONLY),
    "GET /agency/branding": Access(),
    "PUT /agency/branding": Access(OWNER_ONLY),
    "PUT /agency/logo": Access(OWNER_ONLY, {"uploadId": "<image_upload_id>"}, other_agency_status=422),
    "GET /agency/users": Access(OWNER_ONLY),
    "POST /agency/users": Access(OWNER_ONLY),
    "PUT /agency/users/<user_id>": create_record_access(
        {"name": "Vikram Rao", "role": "staff"}, roles=OWNER_ONLY
    ),
    "DELETE /agency/users/<user_id>": create_record_access(roles=OWNER_ONLY),
    "GET /markup-rules": Access(),
    "PUT /markup-rules/<product>": Access(OWNER_ONLY, path="/markup-rules/flight"),
    "GET /saved-travellers": Access(),
    "DELETE /saved-travellers/<saved_traveller_id>": create_record_access(),
    "GET /gst-profiles": Access(),
    "DELETE /gst-profiles/<gst_profile_id>": create_record_access(),
    # Money
    "GET /wallet": Access(),
    "GET /ledger-entries": Access(),
    "POST /top-ups": Access(),
    "GET /top-ups/<top_up_id>": create_record_access(),
    "GET /bank-account": Access(),
    "GET /deposit-claims": Access(),
    "POST /deposit-claims": Access(
        body={
            "amountPaise": 500_000,
            "method": "neft",
            "bankReference": "UTR654321",
            "slipUploadId": "<upload_id>",
        },
        other_agency_status=422,
    ),
    "GET /earnings": Access(OWNER_ONLY),
    "GET /exports/ledger": Access(query=PERIOD),
    "GET /exports/invoices": Access(query=PERIOD),
    # Searches
    "GET /airlines": Access(),
    "POST /flights/lowest-fares": Access(),
    "GET /hotels/destinations": Access(),
    "GET /buses/cities": Access(),
    "GET /buses/operators/<operator_id>": Access(path="/buses/operators/operator-1"),
    "GET /visas/countries": Access(),
    "POST /searches": Access(body=FLIGHT_SEARCH),
    "GET /searches/<source_id>/offers": Access(other_agency_status=409),
    "POST /quotes": Access(body={"offerIds": ["<offer_id>"]}, other_agency_status=409),
    # Bookings
    "POST /booking-groups": Access(body=build_hold_request("<quote_id>"), other_agency_status=409),
    "GET /booking-groups/<group_id>": create_record_access(),
    "POST /booking-groups/<group_id>/release": create_record_access(),
    "POST /booking-groups/<group_id>/pay": create_record_access({"expectedPayablePaise": 500_000}),
    "GET /bookings": Access(),
    "GET /bookings/calendar": Access(query={"year": 2027, "month": 3}),
    "GET /bookings/upcoming": Access(),
    "GET /booking-alerts": Access(),
    "GET /bookings/<booking_id>": create_record_access(),
    "GET /bookings/<booking_id>/add-ons": create_record_access(),
    "POST /bookings/<booking_id>/check-in": create_record_access({}),
    "POST /bookings/<booking_id>/searches": create_record_access(FLIGHT_SEARCH),
    "POST /bookings/<booking_id>/change-quotes": create_record_access({"kind": "cancel"}),
    "POST /bookings/<booking_id>/changes": create_record_access({"changeQuoteId": "<change_quote_id>"}),
    "DELETE /bookings/<booking_id>/schedule-change": create_record_access(),
    "POST /bookings/<booking_id>/emails": create_record_access(
        {"recipient": "a@example.com", "uploadId": "<upload_id>"}
    ),
    "GET /bookings/<booking_id>/support-requests": create_record_access(),
    "POST /bookings/<booking_id>/support-requests": create_record_access(
        {"reason": "other", "message": "Help"}
    ),
    "PUT /bookings/<booking_id>/markup": create_record_access({"markupPaise": 100}),
    "GET /bookings/<booking_id>/invoices": create_record_access(),
    "POST /bookings/<booking_id>/invoices": create_record_access({"customerName": "Rohan Iyer"}),
    "POST /invoices/<invoice_id>/credit-notes": create_record_access(
        {"amountPaise": 100, "reason": "Refund"}
    ),
    "GET /bookings/<booking_id>/visa-files/<file_index>": create_record_access(
        path="/bookings/<visa_booking_id>/visa-files/0"
    ),
    # Packages, forex and SIM cards
    "POST /packages": Access(),
    "GET /packages/<package_id>": create_record_access(),
    "POST /packages/<package_id>/cancellation-quotes": create_record_access(),
    "POST /packages/<package_id>/cancellations": create_record_access(
        {"items": [{"bookingId": "<package_booking_id>", "changeQuoteId": "<change_quote_id>"}]}
    ),
    "GET /forex-sim-requests": Access(),
    "POST /forex-sim-requests": Access(),
    "POST /forex-sim-requests/<request_id>/cancel": create_record_access(),
}
