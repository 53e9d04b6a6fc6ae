"""Limits on requests that guess a secret, send an SMS or search. Unknown accounts count like real ones."""

from hashlib import sha256
from uuid import UUID

from flask_limiter.util import get_remote_address

from safardesk.config import get_settings
from safardesk.extensions import limiter

limit_by_address = limiter.shared_limit(
    lambda: get_settings().auth_address_limit, scope="auth_address", key_func=get_remote_address
)


def _count_request(limit: str, scope: str, identifier: str) -> None:
    key = sha256(identifier.encode()).hexdigest()
    with limiter.shared_limit(limit, scope=scope, key_func=lambda: key):
        pass


def count_guess(identifier: str) -> None:
    """Count a password or code attempt on the account, and raise a 429 above the limit."""
    _count_request(get_settings().auth_account_limit, "auth_account", identifier)


def count_code_request(identifier: str) -> None:
    """Count an SMS code for the account, and raise a 429 above the limit."""
    _count_request(get_settings().sms_code_limit, "sms_code", identifier)


def count_search(agency_id: UUID) -> None:
    """Count a search, which suppliers meter, and raise a 429 above the agency's limit."""
    _count_request(get_settings().search_limit, "search", str(agency_id))
