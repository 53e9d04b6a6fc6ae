DELIVERY = {
    "country": "AE",
    "travelDate": "2027-03-20",
    "recipientName": "Rohan Iyer",
    "recipientMobile": "98765 43210",
    "address": "12 Hill Road, Bandra, Mumbai",
    "pinCode": "400 050",
}
FOREX = DELIVERY | {"kind": "forex", "currency": "AED", "amount": "2500"}
SIM = DELIVERY | {"kind": "sim", "simPlan": "10gb_15_days"}


def post_request(client, body=FOREX, **options):
    return client.post("/forex-sim-requests", body, **options)


def cancel_request(client, request):
    return client.post(f"/forex-sim-requests/{request['id']}/cancel")


def run_request_action(console, request, action_name, **fields):
    return console.submit(f"/admin/forex-sim/{request['id']}/actions/{action_name}", **fields)
