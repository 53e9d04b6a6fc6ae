from datetime import UTC, datetime

import pytest

from tests.support.factories import credit_agency


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, 6, tzinfo=UTC))
    return time_machine


@pytest.fixture(autouse=True)
def fare(app_context, sandbox):
    """Every offer has a net of 5,000 rupees and a commission of 200."""
    sandbox.set_fare(500_000, 20_000)


@pytest.fixture
def funded_agency(agency):
    credit_agency(agency, 1_000_000)
    return agency
