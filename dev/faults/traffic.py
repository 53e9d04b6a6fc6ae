"""Agents who book as the app does: they repeat a request with its key until the outcome is known."""

import time
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta
from random import choice, random
from typing import Any
from uuid import uuid4

import httpx

from dev.faults.injection import NET_PAISE
from dev.faults.stack import API_URLS
from safardesk.core.clock import get_india_date
from safardesk.core.model import JsonObject

MAX_ATTEMPT_COUNT = 120
RETRY_DELAY_SECONDS = 0.5
REQUEST_TIMEOUT_SECONDS = 15
TOP_UP_PAISE = 5 * NET_PAISE
RELEASE_RATE = 0.03
ABANDON_RATE = 0.01
CANCEL_RATE = 0.1
TRAVELLER = {"title": "Mr", "firstName": "Rohan", "lastName": "Iyer", "gender": "male"}
CONTACT = {"mobile": "9876543210", "email": "rohan@example.com"}


class RequestRefusedError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


@dataclass
class Agent:
    """One agency's user. Several threads book through one agent at once."""

    token: str
    sandbox: httpx.Client
    # On the clock of `time.monotonic`. No request is sent after it.
    deadline: float
    client: httpx.Client = field(default_factory=lambda: httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS))
    quote: JsonObject | None = None
    server_errors: list[str] = field(default_factory=list)

    def send_request(self, method: str, path: str, body: JsonObject | None = None) -> Any:
        headers = {"Authorization": f"Bearer {self.token}", "Idempotency-Key": str(uuid4())}
        for _ in range(MAX_ATTEMPT_COUNT):
            if time.monotonic() > self.deadline:
                break
            with suppress(httpx.TransportError):
                response = self.client.request(method, choice(API_URLS) + path, json=body, headers=headers)
                if response.is_success:
                    return response.json()
                if response.is_client_error:
                    raise RequestRefusedError(response.json()["code"])
                if response.status_code != 503:
                    self.server_errors.append(f"{method} {path}: status={response.status_code}")
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} got no answer")

    def book_flight(self) -> None:
        group = self._hold_flight()
        action_draw = random()
        if action_draw < ABANDON_RATE:
            return
        if action_draw < ABANDON_RATE + RELEASE_RATE:
            self.send_request("POST", f"/booking-groups/{group['id']}/release")
        elif self._pay_group(group) and random() < CANCEL_RATE:
            self._cancel_booking(f"/bookings/{group['bookings'][0]['id']}")

    def _create_quote(self) -> JsonObject:
        leg = {"origin": "DEL", "destination": "GOI", "date": str(get_india_date() + timedelta(days=60))}
        search = self.send_request("POST", "/searches", {"product": "flight", "criteria": {"legs": [leg]}})
        offers = self.send_request("GET", f"/searches/{search['sourceIds'][0]}/offers")["offers"]
        offer = next(offer for offer in offers if offer["details"]["journeys"][0]["fareType"] == "saver")
        return self.send_request("POST", "/quotes", {"offerIds": [offer["id"]]})

    def _hold_flight(self) -> JsonObject:
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                # A quote is reused until Redis loses it, since searches move no money.
                quote = self.quote = self.quote or self._create_quote()
                item = {"quoteId": quote["id"], "expectedNetPaise": NET_PAISE, "travellers": [TRAVELLER]}
                body = {"items": [item], "contact": CONTACT, "isDuplicateAccepted": True}
                return self.send_request("POST", "/booking-groups", body)
            except RequestRefusedError as error:
                if error.code != "offer_expired":
                    raise
                self.quote = None
        raise TimeoutError("no quote lasted until its hold")

    def _pay_group(self, group: JsonObject) -> bool:
        """Pay, topping up once if the balance is short. Return whether the group was paid."""
        payment = {"expectedPayablePaise": group["payablePaise"]}
        for attempt_index in range(MAX_ATTEMPT_COUNT):
            try:
                self.send_request("POST", f"/booking-groups/{group['id']}/pay", payment)
            except RequestRefusedError as error:
                if error.code == "hold_expired":
                    return False
                if error.code != "insufficient_balance":
                    raise
                if attempt_index == 0:
                    # The top-up's job pays the group too, and races this loop.
                    self._top_up({"bookingGroupId": group["id"], **payment})
                time.sleep(RETRY_DELAY_SECONDS)
            else:
                return True
        return False

    def _top_up(self, fields: JsonObject) -> None:
        top_up = self.send_request(
            "POST", "/top-ups", {"amountPaise": TOP_UP_PAISE, "method": "upi", **fields}
        )
        self.sandbox.post(f"/control/gateway/orders/{top_up['id']}/payments").raise_for_status()

    def _cancel_booking(self, path: str) -> None:
        """Cancel the booking if it is confirmed within a few seconds."""
        for _ in range(6):
            time.sleep(RETRY_DELAY_SECONDS)
            if self.send_request("GET", path)["status"] == "confirmed":
                # Redis may lose the change quote, and then the booking stands.
                with suppress(RequestRefusedError):
                    change_quote = self.send_request("POST", f"{path}/change-quotes", {"kind": "cancel"})
                    self.send_request("POST", f"{path}/changes", {"changeQuoteId": change_quote["id"]})
                return
