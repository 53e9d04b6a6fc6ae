"""Settings, read from the environment. A field without a default is required at start-up."""

from typing import cast

from flask import current_app
from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from safardesk.core.product import Product


class SupplierSettings(BaseModel):
    id: str = Field(pattern=r"^[a-z0-9_-]{1,40}$")
    url: str
    api_key: SecretStr
    webhook_secret: SecretStr
    products: list[Product]


class SmsSettings(BaseModel):
    url: str = Field(description="Kannel's sendsms URL")
    username: str
    password: SecretStr
    sender_id: str
    dlt_entity_id: str = ""
    dlt_template_ids: dict[str, str] = Field({}, description="DLT template id by template name")


class MailSettings(BaseModel):
    host: str
    port: int = 587
    uses_starttls: bool = True
    username: str = ""
    password: SecretStr = SecretStr("")
    sender_address: str


class BankAccountSettings(BaseModel):
    account_name: str
    account_number: str
    ifsc: str
    bank_name: str


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(10, gt=0, description="Connections that each process keeps open")
    database_pool_overflow: int = Field(5, ge=0, description="Extra connections of a busy process")
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    upload_url: str = Field(description="fsspec URL of the directory or bucket that stores uploads")
    app_link_url: str = Field("safardesk://", description="Prefix of the links that open the app")

    suppliers: list[SupplierSettings]
    hold_seconds: int = Field(15 * 60, gt=0)

    gateway_url: str
    gateway_api_key: SecretStr
    gateway_webhook_secret: SecretStr
    bank_account: BankAccountSettings

    sms: SmsSettings
    mail: MailSettings
    support_phone: str = Field(description="The number that agents call for help with a booking")

    trusted_proxy_count: int = Field(0, ge=0, description="Proxies that append to X-Forwarded-For")
    auth_address_limit: str = "30/minute;300/hour"
    auth_account_limit: str = "10/15 minutes"
    sms_code_limit: str = "5/hour"
    search_limit: str = "1000/minute"
    is_cookie_secure: bool = True
    metrics_token: SecretStr | None = Field(None, min_length=32, description="Unlocks /metrics")


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
