import pytest

from tests.support.changes import book_trip
from tests.support.factories import save_row


@pytest.fixture
def client(funded_client, agency):
    agency.gstin = "27AAPFU0939F1ZV"
    agency.address = "12 MG Road, Pune"
    save_row(agency)
    return funded_client


@pytest.fixture
def booking(client):
    """Net ₹5,000 with a markup of ₹100."""
    return book_trip(client, markupPaise=10_000)
