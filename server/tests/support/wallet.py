from tests.support.api import get_json
from tests.support.uploads import create_upload_id


def start_top_up(client, amount_paise=1_000_000, **fields):
    return get_json(client.post("/top-ups", {"amountPaise": amount_paise, "method": "upi", **fields}))["id"]


def pay_at_gateway(sandbox, top_up_id, failure_reason=None):
    path = f"/control/gateway/orders/{top_up_id}/payments"
    return get_json(sandbox.send("POST", path, json={"failureReason": failure_reason}))


def set_webhook_rule(sandbox, scope, **rule):
    get_json(sandbox.send("PUT", f"/control/gateway/webhooks/{scope}", json=rule))


def post_deposit_claim(client, bank_reference="UTR123456"):
    body = {
        "amountPaise": 500_000,
        "method": "neft",
        "bankReference": bank_reference,
        "slipUploadId": create_upload_id(client),
    }
    return client.post("/deposit-claims", body)


def list_entry_states(client):
    return [entry["state"] for entry in get_json(client.get("/ledger-entries"))["items"]]
