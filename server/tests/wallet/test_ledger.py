import pytest

from safardesk.core.errors import InsufficientBalanceError
from safardesk.wallet.ledger import require_funds
from tests.support.factories import create_agency, credit_agency, get_balance_paise
from tests.support.jobs import call_concurrently


def test_concurrent_postings_all_reach_the_balance(agency):
    call_concurrently(lambda: credit_agency(agency, 100), call_count=10)

    assert get_balance_paise(agency) == 1_000


def test_shortfall_is_what_balance_and_credit_limit_do_not_cover():
    agency = create_agency(credit_limit_paise=100_000)
    credit_agency(agency, 120_000)

    with pytest.raises(InsufficientBalanceError) as error:
        require_funds(agency, payable_paise=500_000)

    assert error.value.details == {"shortfallPaise": 280_000}
