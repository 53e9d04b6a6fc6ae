import pytest

from safardesk.reports.invariants import list_violations
from tests.support.hotels import store_city_hotels
from tests.support.packages import set_item_fares


@pytest.fixture
def client(funded_client, sandbox):
    """Has exactly the package's price. The ledger's invariants must hold after each test."""
    store_city_hotels("kochi", "munnar")
    set_item_fares(sandbox)
    yield funded_client
    assert list_violations() == []
