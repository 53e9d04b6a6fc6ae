import pytest

from safardesk.reports.invariants import list_violations


@pytest.fixture(autouse=True)
def check_invariants(app_context):
    yield
    assert list_violations() == []
