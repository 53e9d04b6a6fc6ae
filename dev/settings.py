"""Settings that point the server at the sandbox. Every secret here is for development only."""

import getpass
import os
from base64 import b64encode
from pathlib import Path

from dev.database import add_database_suffix, add_redis_index_offset
from safardesk.config import BankAccountSettings, MailSettings, Settings, SmsSettings, SupplierSettings
from safardesk.core.product import Product

DEV_HOST = os.environ.get("DEV_HOST", "localhost")
PREVIEW_PORT = int(os.environ.get("DEV_PORT", "4000"))
API_URL = f"http://{DEV_HOST}:{PREVIEW_PORT + 1}"
SANDBOX_URL = f"http://{DEV_HOST}:{PREVIEW_PORT + 2}"
SMTP_PORT = PREVIEW_PORT + 3

DATABASE_URL = os.environ.get("DATABASE_URL", f"postgresql://{getpass.getuser()}@localhost/safardesk_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
IS_E2E_STACK = os.environ.get("DEV_STACK") == "e2e"
if IS_E2E_STACK:
    DATABASE_URL = add_database_suffix(DATABASE_URL, "e2e")
    REDIS_URL = add_redis_index_offset(REDIS_URL, 2)
DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data" / str(PREVIEW_PORT)

ADMIN_TOTP_SECRET = "SAFARDESKSANDBOXSAFARDESKSANDBOX"
SANDBOX_API_KEY = "sandbox-api-key"
SANDBOX_WEBHOOK_SECRET = "whsec_" + b64encode(b"sandbox-webhook-secret-for-dev").decode()
SUPPLIER_PRODUCTS = {
    "swift": [
        Product.FLIGHT,
        Product.HOTEL,
        Product.BUS,
        Product.CAB,
        Product.TRANSFER,
        Product.ACTIVITY,
        Product.INSURANCE,
    ],
    "atlas": [Product.FLIGHT, Product.HOTEL],
}


def create_settings(
    *,
    database_url: str = DATABASE_URL,
    redis_url: str = REDIS_URL,
    sandbox_url: str = SANDBOX_URL,
    smtp_port: int = SMTP_PORT,
    data_directory: Path = DATA_DIRECTORY,
) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=redis_url,
        secret_key="development-secret-key-of-safardesk",
        upload_url=str(data_directory / "uploads"),
        suppliers=[
            SupplierSettings(
                id=supplier_id,
                url=f"{sandbox_url}/suppliers/{supplier_id}",
                api_key=SANDBOX_API_KEY,
                webhook_secret=SANDBOX_WEBHOOK_SECRET,
                products=products,
            )
            for supplier_id, products in SUPPLIER_PRODUCTS.items()
        ],
        gateway_url=f"{sandbox_url}/gateway",
        gateway_api_key=SANDBOX_API_KEY,
        gateway_webhook_secret=SANDBOX_WEBHOOK_SECRET,
        bank_account=BankAccountSettings(
            account_name="Safardesk Travel Services",
            account_number="000012345678",
            ifsc="SBOX0000001",
            bank_name="Sandbox Bank, Fort branch",
        ),
        support_phone="+91 22 5550 0100",
        sms=SmsSettings(
            url=f"{sandbox_url}/cgi-bin/sendsms",
            username="safardesk",
            password=SANDBOX_API_KEY,
            sender_id="SAFRDK",
        ),
        mail=MailSettings(
            host="127.0.0.1", port=smtp_port, uses_starttls=False, sender_address="no-reply@safardesk.example"
        ),
        # Every request of a test run comes from one address.
        auth_address_limit="1000/minute",
        auth_account_limit="100/minute",
        is_cookie_secure=False,
    )
