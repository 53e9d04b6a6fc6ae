from tests.support.api import get_json

TAX_FIELDS = {"taxScheme": "service_fee", "customerAddress": "4 Park Street"}


def post_invoice(client, booking, idempotency_key=None, **fields):
    request = {"customerName": "Rohan Iyer", **fields}
    return client.post(f"/bookings/{booking['id']}/invoices", request, idempotency_key=idempotency_key)


def issue_invoice(client, booking, **fields):
    return get_json(post_invoice(client, booking, **fields))


def post_credit_note(client, invoice, amount_paise):
    return client.post(
        f"/invoices/{invoice['id']}/credit-notes", {"amountPaise": amount_paise, "reason": "Refund"}
    )


def get_invoice_list(client, booking):
    return get_json(client.get(f"/bookings/{booking['id']}/invoices"))


def list_amounts(invoice):
    return [line["amountPaise"] for line in invoice["lines"]]


def list_tax_heads(invoice):
    return [(head["name"], head["amountPaise"]) for head in invoice["tax"]["heads"]]
