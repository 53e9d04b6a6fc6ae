"""The page on which a customer pays an order."""

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.sandbox.gateway import orders
from safardesk.core.money import format_paise
from safardesk.integrations.gateway import PaymentMethod
from safardesk.wallet.settlement import METHOD_LABELS

CARD_METHODS = [PaymentMethod.CREDIT_CARD, PaymentMethod.DEBIT_CARD, PaymentMethod.EMI]
# The failure reason of each test card. None is a capture.
TEST_CARDS = {
    "4111 1111 1111 1111": None,
    "4000 0000 0000 0002": "The bank declined the card",
    "4000 0000 0000 9995": "The card has insufficient funds",
}
METHOD_CHOICES = {
    PaymentMethod.UPI: ("UPI app", ["Sandbox Pay", "Test UPI"]),
    PaymentMethod.NET_BANKING: ("Bank", ["Sandbox Bank", "Test Co-operative Bank"]),
    PaymentMethod.WALLET: ("Wallet", ["Sandbox Wallet", "Test Cash"]),
    PaymentMethod.EMI: ("Plan", ["3 months", "6 months", "12 months"]),
    PaymentMethod.PAY_LATER: ("Provider", ["Sandbox Later", "Test Credit"]),
}
BUTTON_FAILURE_REASONS = {"cancel": "The payment was cancelled", "decline": "The bank declined the payment"}

blueprint = Blueprint("checkout", __name__, url_prefix="/gateway/checkout")


def _get_selected_method(order: orders.Order) -> PaymentMethod:
    return request.args.get("method", order.method, type=PaymentMethod)


def _get_failure_reason(method: PaymentMethod) -> str | None:
    if request.form["action"] in BUTTON_FAILURE_REASONS:
        return BUTTON_FAILURE_REASONS[request.form["action"]]
    if method not in CARD_METHODS:
        return None
    reasons_by_digits = {number.replace(" ", ""): reason for number, reason in TEST_CARDS.items()}
    return reasons_by_digits.get(request.form["card_number"].replace(" ", ""), "The card is not a test card")


@blueprint.get("/<reference>")
def show_checkout(reference: str) -> str:
    order = orders.get_order(reference)
    method = _get_selected_method(order)
    return render_template(
        "checkout.html",
        order=order,
        amount=format_paise(order.amount_paise),
        failed_payment=order.payments[-1] if order.payments and "result" in request.args else None,
        method=method,
        method_labels=METHOD_LABELS,
        test_cards=TEST_CARDS if method in CARD_METHODS else None,
        choice=METHOD_CHOICES.get(method),
    )


@blueprint.post("/<reference>")
def submit_payment(reference: str) -> ResponseReturnValue:
    order = orders.get_order(reference)
    if not order.is_paid and not order.is_expired:
        method = _get_selected_method(order)
        orders.record_payment(reference, method, _get_failure_reason(method))
    return redirect(f"{request.path}?result", 303)
