from safardesk.admin.cells import format_label, format_time, get_agency_name, render_agency_link, render_state
from safardesk.admin.records import Action, RecordView
from safardesk.deletion.blockers import list_blockers
from safardesk.deletion.models import DeletionRequest, DeletionState
from safardesk.deletion.service import complete_deletion


def is_waiting(request: DeletionRequest) -> bool:
    return request.state is DeletionState.WAITING


def describe_blockers(request: DeletionRequest) -> str | None:
    return ", ".join(map(format_label, list_blockers(request))) if is_waiting(request) else None


class DeletionView(RecordView[DeletionRequest]):
    title = "Deletions"
    slug = "deletions"
    model = DeletionRequest
    queue_condition = DeletionRequest.state == DeletionState.WAITING
    columns = {
        "Agency": lambda request: get_agency_name(request.agency_id),
        "Scope": lambda request: format_label(request.scope),
        "Waiting for": describe_blockers,
        "Requested": lambda request: format_time(request.created_at),
        "State": lambda request: render_state(request.state),
    }
    details = {
        "Completed": lambda request: format_time(request.completed_at),
        "Account": lambda request: render_agency_link(request.agency_id),
    }
    actions = [
        Action(
            "complete",
            "Delete now",
            lambda request, _form: complete_deletion(request.id),
            is_available=is_waiting,
            description="Does now what the hourly check would do. Pay out any balance first.",
            is_destructive=True,
        ),
    ]
