"""Random sequences of what agents, suppliers, the gateway and the clock do."""

from datetime import timedelta

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from safardesk.bookings.models import Booking, BookingStatus
from safardesk.extensions import db
from safardesk.reports.invariants import list_violations
from safardesk.wallet.models import LedgerEntry, LedgerEntryType
from tests.support.api import ApiClient, get_json
from tests.support.backends import reset_backends
from tests.support.bookings import pay_group
from tests.support.changes import MONDAY, find_reissue_offer_id, quote_change, quote_flight, submit_change
from tests.support.factories import create_agency, create_user, credit_agency
from tests.support.flights import OUTBOUND, hold_flight
from tests.support.hotels import store_city_hotels
from tests.support.jobs import run_due_jobs
from tests.support.packages import hold_package, set_item_fares
from tests.support.wallet import pay_at_gateway, start_top_up

SUPPLIER_FAULTS = [
    {"effect": "refuse", "operation": "confirm_order"},
    {"effect": "refuse", "operation": "confirm_order", "scope": {"product": "flight"}},
    {"effect": "fail", "operation": "confirm_order"},
    {"effect": "lose_response", "operation": "confirm_order"},
    {"effect": "price_change", "operation": "confirm_order", "delta_paise": 100},
    {"effect": "slow_ticketing", "seconds": 1000},
    {"effect": "fail", "operation": "release_order"},
    {"effect": "lose_response", "operation": "create_change"},
    {"effect": "rejected_change"},
]
EXPECTED_STATUSES = {200, 402, 409}


class AgencyMachine(RuleBasedStateMachine):
    groups = Bundle("groups")

    def __init__(self, sandbox, clock):
        super().__init__()
        reset_backends(sandbox)
        clock.move_to(MONDAY, tick=False)
        self.sandbox, self.clock = sandbox, clock
        self.agency = create_agency()
        self.client = ApiClient(create_user(self.agency))
        credit_agency(self.agency, 2_000_000)
        store_city_hotels("kochi", "munnar")
        set_item_fares(sandbox)
        sandbox.add_rule("duplicate_ticket")

    @initialize(target=groups)
    def start_with_a_confirmed_flight_and_a_held_package(self):
        flight_group = self.hold_flight()
        self.pay(flight_group, fault=None, are_jobs_run=True)
        return multiple(flight_group, self.hold_package())

    @rule(target=groups)
    def hold_flight(self):
        return get_json(hold_flight(self.client, quote_flight(self.client)))

    @rule(target=groups)
    def hold_package(self):
        return get_json(hold_package(self.client, isDuplicateAccepted=True))

    @rule(group=groups, fault=st.none() | st.sampled_from(SUPPLIER_FAULTS), are_jobs_run=st.booleans())
    def pay(self, group, fault, are_jobs_run):
        if fault:
            self.sandbox.add_rule(**fault, count=1)
        assert pay_group(self.client, group).status_code in EXPECTED_STATUSES
        if are_jobs_run:
            run_due_jobs()

    @rule(group=groups)
    def release(self, group):
        assert self.client.post(f"/booking-groups/{group['id']}/release").status_code in EXPECTED_STATUSES

    @rule(group=groups, amount_paise=st.integers(10_000, 2_000_000), is_declined_first=st.booleans())
    def top_up(self, group, amount_paise, is_declined_first):
        fields = {"bookingGroupId": group["id"], "expectedPayablePaise": group["payablePaise"]}
        top_up_id = start_top_up(self.client, amount_paise, **fields)
        if is_declined_first:
            pay_at_gateway(self.sandbox, top_up_id, "Declined")
        pay_at_gateway(self.sandbox, top_up_id)
        # Out of order, and twice.
        self.sandbox.deliver_webhooks(self.sandbox.list_webhooks()[::-1] * 2)

    @rule(group=groups, kind=st.sampled_from(["cancel", "reissue"]))
    def change_flight(self, group, kind):
        booking = get_json(self.client.get(f"/bookings/{group['bookings'][0]['id']}"))
        if booking["status"] != "confirmed":
            return
        fields = {}
        if kind == "reissue":
            leg = OUTBOUND | {
                "date": "2027-03-11",
                "destination": booking["criteria"]["legs"][0]["destination"],
            }
            fields = {"offerId": find_reissue_offer_id(self.client, booking, leg), "partIndexes": [0]}
        response = quote_change(self.client, booking, kind, **fields)
        if response.status_code == 200:
            response = submit_change(self.client, booking, response.json)
        assert response.status_code in EXPECTED_STATUSES, response.text

    @rule(minute_count=st.sampled_from([0, 1, 16]))
    def advance_clock(self, minute_count):
        self.clock.shift(timedelta(minutes=minute_count))
        self.sandbox.deliver_webhooks()
        run_due_jobs()

    @invariant()
    def check_ledger(self):
        assert list_violations() == []

    def teardown(self):
        """Let every job finish, then compare each booking's money with its supplier's record."""
        for _ in range(len(SUPPLIER_FAULTS)):
            self.advance_clock(16)
        orders = {order["clientReference"]: order for order in self.sandbox.list_orders()}
        for booking in db.session.scalars(select(Booking).execution_options(populate_existing=True)).all():
            order = orders[booking.client_reference]
            assert order["issueCount"] <= 1
            if booking.status is BookingStatus.FAILED:
                assert order["state"] not in ("held", "confirming", "confirmed")
            else:
                assert booking.status in (BookingStatus.CONFIRMED, BookingStatus.REFUNDED)
                assert sum_paid_paise(booking) == order["chargedPaise"] - order["refundedPaise"]
        db.session.commit()


def sum_paid_paise(booking):
    conditions = (LedgerEntry.booking_id == booking.id, LedgerEntry.type != LedgerEntryType.COMMISSION)
    return -db.session.scalar(select(func.sum(LedgerEntry.amount_paise)).where(*conditions))


def test_ledger_stays_sound_through_random_steps(sandbox, time_machine):
    run_state_machine_as_test(
        lambda: AgencyMachine(sandbox, time_machine),
        settings=settings(
            max_examples=6,
            stateful_step_count=20,
            derandomize=True,
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
