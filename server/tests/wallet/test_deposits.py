from contextlib import suppress
from datetime import datetime

import pytest

from safardesk.core.errors import ConflictError
from safardesk.wallet.deposits import approve_deposit_claim, reject_deposit_claim
from tests.support.api import ApiClient, get_json
from tests.support.factories import create_agency, create_user, credit_agency, get_balance_paise
from tests.support.jobs import call_concurrently
from tests.support.wallet import list_entry_states, post_deposit_claim


@pytest.fixture
def claim_id(client):
    return get_json(post_deposit_claim(client))["id"]


def test_claim_is_pending_until_approved(client, agency, claim_id):
    assert (list_entry_states(client), get_balance_paise(agency)) == (["pending"], 0)


def test_concurrent_approvals_credit_once(agency, claim_id):
    def approve_claim():
        with suppress(ConflictError):
            approve_deposit_claim(claim_id)

    call_concurrently(approve_claim, 3)

    assert get_balance_paise(agency) == 500_000


def test_same_reference_cannot_be_claimed_twice(client, claim_id):
    response = post_deposit_claim(client, "utr 123456")

    assert response.json["details"]["fields"] == {"bankReference": "reference_claimed"}


def test_reference_is_credited_to_one_agency_only(claim_id):
    other_claim_id = get_json(post_deposit_claim(ApiClient(create_user(create_agency()))))["id"]
    approve_deposit_claim(claim_id)

    with pytest.raises(ConflictError, match="approved claim"):
        approve_deposit_claim(other_claim_id)


def test_rejected_claim_shows_its_reason(client, claim_id):
    reject_deposit_claim(claim_id, "Not on the statement")

    assert get_json(client.get("/deposit-claims"))["items"][0]["rejectionReason"] == "Not on the statement"


def test_ledger_filters_by_state(client, agency, claim_id):
    credit_agency(agency, 100)

    entries = get_json(client.get("/ledger-entries", state="settled"))["items"]

    assert [entry["amountPaise"] for entry in entries] == [100]


def test_ledger_dates_are_indian_dates(owner, agency, time_machine):
    for amount_paise, instant in [(1, "2027-01-11T23:59+05:30"), (2, "2027-01-12T00:01+05:30")]:
        time_machine.move_to(datetime.fromisoformat(instant).timestamp())
        credit_agency(agency, amount_paise)

    entries = get_json(ApiClient(owner).get("/ledger-entries", fromDate="2027-01-12", toDate="2027-01-12"))[
        "items"
    ]

    assert [entry["amountPaise"] for entry in entries] == [2]
