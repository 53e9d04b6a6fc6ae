from itertools import count
from uuid import uuid4

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Agency, KycStatus, Role, User
from safardesk.extensions import db
from safardesk.wallet.ledger import post_ledger_entry
from safardesk.wallet.models import LedgerEntry, LedgerEntryType

user_numbers = count(1)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def reload_row(row):
    db.session.refresh(row)
    db.session.commit()
    return row


def create_agency(**fields):
    return save_row(Agency(**{"name": "Mehta Travels", "kyc_status": KycStatus.ACTIVE, **fields}))


def create_user(agency, **fields):
    number = next(user_numbers)
    defaults = {
        "role": Role.OWNER,
        "name": "Asha Mehta",
        "mobile": f"+9198700{number:05d}",
        "email": f"user{number}@example.com",
    }
    return save_row(User(agency=agency, **(defaults | fields)))


def credit_agency(agency, amount_paise):
    entry = LedgerEntry(
        type=LedgerEntryType.CASH_DEPOSIT,
        amount_paise=amount_paise,
        source_id=uuid4(),
        description="Cash deposit",
    )
    post_ledger_entry(lock_agency(agency.id), entry)
    db.session.commit()


def get_balance_paise(agency):
    return reload_row(agency).balance_paise
