from typing import Any

from sqlalchemy import SQLColumnExpression

from safardesk.admin.cells import format_time, render_agency_link, render_state
from safardesk.admin.forms import ReasonForm, SharedReasonForm, create_text_field
from safardesk.admin.records import Action, RecordView
from safardesk.forex_sim.models import OPEN_STATUSES, ForexSimRequest, ForexSimStatus
from safardesk.forex_sim.schemas import SIM_PLAN_LABELS
from safardesk.forex_sim.service import advance_request


class DispatchForm(ReasonForm):
    reason = create_text_field("Courier and tracking number", description="The agency sees this.")


def describe_item(request: ForexSimRequest) -> str:
    if request.sim_plan:
        return f"SIM, {SIM_PLAN_LABELS[request.sim_plan]}"
    return f"{request.currency} {request.amount:,}"


def is_requested(request: ForexSimRequest) -> bool:
    return request.status is ForexSimStatus.REQUESTED


class ForexSimView(RecordView[ForexSimRequest]):
    title = "Forex and SIM"
    slug = "forex_sim"
    model = ForexSimRequest
    queue_condition = ForexSimRequest.status.in_(OPEN_STATUSES)
    search_hint = "Recipient, mobile or PIN code"
    columns = {
        "Reference": lambda request: request.reference,
        "Item": describe_item,
        "Country": lambda request: request.country,
        "Agency": lambda request: render_agency_link(request.agency_id),
        "Travel date": lambda request: f"{request.travel_date:%d %b %Y}",
        "Status": lambda request: render_state(request.status),
    }
    details = {
        "Requested": lambda request: format_time(request.created_at),
        "Recipient": lambda request: request.recipient_name,
        "Mobile": lambda request: request.recipient_mobile,
        "Address": lambda request: request.address,
        "PIN code": lambda request: request.pin_code,
        "Note": lambda request: request.note,
    }
    actions = [
        Action(
            "dispatch",
            "Dispatch",
            lambda request, form: advance_request(request.id, ForexSimStatus.DISPATCHED, form.reason.data),
            form_class=DispatchForm,
            is_available=is_requested,
            description="Agree the price with the agency first. It cannot cancel after this.",
        ),
        Action(
            "deliver",
            "Mark as delivered",
            lambda request, _form: advance_request(request.id, ForexSimStatus.DELIVERED),
            is_available=lambda request: request.status is ForexSimStatus.DISPATCHED,
        ),
        Action(
            "cancel",
            "Cancel the request",
            lambda request, form: advance_request(request.id, ForexSimStatus.CANCELLED, form.reason.data),
            form_class=SharedReasonForm,
            is_available=is_requested,
            is_destructive=True,
        ),
    ]

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [ForexSimRequest.recipient_name, ForexSimRequest.recipient_mobile, ForexSimRequest.pin_code]
