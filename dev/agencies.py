"""Creates agencies directly, for the seed and for end-to-end tests."""

import secrets
from uuid import uuid4

from flask import Blueprint, request
from pyotp import TOTP, random_base32

from safardesk.accounts.models import Agency, KycStatus, Role, User
from safardesk.accounts.passwords import hash_password
from safardesk.accounts.sessions import create_session_token
from safardesk.admin.users import save_admin_user
from safardesk.core.model import JsonObject
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.wallet.ledger import post_ledger_entry
from safardesk.wallet.models import LedgerEntry, LedgerEntryType

TEST_PASSWORD = "safar-test-2027"

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class SampleAgency(Schema):
    name: str = "Mehta Travels"
    user_name: str = "Asha Mehta"
    role: Role = Role.OWNER
    kyc_status: KycStatus = KycStatus.ACTIVE
    gstin: str | None = "27AAPFU0939F1ZV"
    balance_paise: int = 0
    credit_limit_paise: int = 0


def create_agency(sample: SampleAgency) -> Agency:
    agency = Agency(
        name=sample.name,
        kyc_status=sample.kyc_status,
        credit_limit_paise=sample.credit_limit_paise,
        address="14 Veer Nariman Road, Fort, Mumbai 400001",
        state_code="27",
        phone="+91 22 5550 0100",
        email="desk@example.com",
        **(
            {"gstin": sample.gstin, "pan": "AAPFU0939F"}
            if sample.kyc_status is not KycStatus.PENDING_KYC
            else {}
        ),
    )
    db.session.add(agency)
    db.session.flush()
    if sample.balance_paise:
        entry = LedgerEntry(
            type=LedgerEntryType.CASH_DEPOSIT,
            amount_paise=sample.balance_paise,
            source_id=uuid4(),
            description="Opening deposit",
        )
        post_ledger_entry(agency, entry)
    return agency


def create_user(agency: Agency, role: Role, name: str, mobile: str, email: str) -> User:
    user = User(
        agency=agency,
        role=role,
        name=name,
        mobile=mobile,
        email=email,
        password_hash=hash_password(TEST_PASSWORD),
    )
    db.session.add(user)
    db.session.flush()
    return user


@blueprint.post("/agencies")
def create_test_agency() -> JsonObject:
    """Create an agency with one signed-in user."""
    sample = SampleAgency.model_validate(request.json)
    digits = f"{secrets.randbelow(10**8):08d}"
    user = create_user(
        create_agency(sample), sample.role, sample.user_name, f"+9198{digits}", f"{digits}@example.com"
    )
    token = create_session_token(user)
    db.session.commit()
    return {
        "token": token,
        "agencyId": user.agency_id,
        "mobile": user.mobile,
        "email": user.email,
        "password": TEST_PASSWORD,
    }


@blueprint.post("/admin-users")
def create_test_admin_user() -> JsonObject:
    """Create an admin user for one test, since a TOTP code signs in only once."""
    admin_user = save_admin_user(f"ops-{secrets.token_hex(3)}@example.com", TEST_PASSWORD, random_base32())
    return {"email": admin_user.email, "password": TEST_PASSWORD, "code": TOTP(admin_user.totp_secret).now()}
