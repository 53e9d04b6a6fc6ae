"""The payment gateway's contract, and its HTTP client."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Protocol, cast

from flask import current_app
from pydantic import AwareDatetime, Field, SecretStr

from safardesk.core.schema import Paise, Schema
from safardesk.integrations.http import JsonClient

GatewayText = Annotated[str, Field(min_length=1, max_length=200)]


class PaymentMethod(StrEnum):
    CREDIT_CARD = "credit_card"
    DEBIT_CARD = "debit_card"
    UPI = "upi"
    NET_BANKING = "net_banking"
    WALLET = "wallet"
    EMI = "emi"
    PAY_LATER = "pay_later"


class GatewayOrderRequest(Schema):
    amount_paise: Paise
    method: PaymentMethod
    customer_reference: str
    customer_name: str
    return_url: str
    expires_at: datetime


class GatewayPayment(Schema):
    id: GatewayText
    order_reference: GatewayText
    status: Literal["captured", "failed"]
    amount_paise: Paise
    method: PaymentMethod
    failure_reason: GatewayText | None = None
    completed_at: AwareDatetime


class GatewayOrder(Schema):
    reference: str
    amount_paise: Paise
    checkout_url: str
    payments: list[GatewayPayment]

    @property
    def captured_payments(self) -> list[GatewayPayment]:
        return [payment for payment in self.payments if payment.status == "captured"]


class GatewayEvent(Schema):
    type: Literal["payment.captured", "payment.failed"]
    data: GatewayPayment


class PaymentGateway(Protocol):
    """Each method raises IntegrationError when the call fails."""

    def create_order(self, reference: str, request: GatewayOrderRequest) -> GatewayOrder:
        """Create the order, or return the one that already has `reference`."""

    def get_order(self, reference: str) -> GatewayOrder:
        """Return the order with every payment attempt."""


class HttpPaymentGateway:
    def __init__(self, url: str, api_key: SecretStr) -> None:
        self._client = JsonClient(url, api_key)

    def create_order(self, reference: str, request: GatewayOrderRequest) -> GatewayOrder:
        return self._client.send_request("PUT", f"/orders/{reference}", GatewayOrder, body=request)

    def get_order(self, reference: str) -> GatewayOrder:
        return self._client.send_request("GET", f"/orders/{reference}", GatewayOrder)


def get_gateway() -> PaymentGateway:
    return cast(PaymentGateway, current_app.extensions["gateway"])
