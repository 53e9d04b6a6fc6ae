import pytest

from tests.support.records import create_records


@pytest.fixture
def record_ids(funded_client, agency, sandbox):
    return create_records(funded_client, agency, sandbox)
