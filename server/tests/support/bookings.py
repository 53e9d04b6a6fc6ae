from sqlalchemy import select

from safardesk.extensions import db
from safardesk.reconciliation.models import ReconciliationCase
from tests.support.api import get_json
from tests.support.flights import hold_flight, list_flight_offers, quote_offers


def quote_flight(client, **criteria):
    return quote_offers(client, list_flight_offers(client, **criteria)[0])


def create_held_group(client):
    return get_json(hold_flight(client, quote_flight(client)))


def pay_group(client, group):
    return client.post(f"/booking-groups/{group['id']}/pay", {"expectedPayablePaise": group["payablePaise"]})


def create_paid_group(client):
    return get_json(pay_group(client, create_held_group(client)))


def read_booking(client, group, item_index=0):
    return get_json(client.get(f"/bookings/{group['bookings'][item_index]['id']}"))


def list_open_case_kinds():
    kinds = db.session.scalars(select(ReconciliationCase.kind).filter_by(resolved_at=None)).all()
    db.session.commit()
    return kinds
