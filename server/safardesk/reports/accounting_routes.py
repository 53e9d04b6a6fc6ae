from flask import Blueprint

from safardesk.accounts.models import Role
from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.reports import exports
from safardesk.reports.earnings import EarningsQuery, EarningsResponse, build_earnings_report
from safardesk.reports.exports import ExportQuery
from safardesk.reports.spreadsheet import SpreadsheetResponse

blueprint = Blueprint("accounting", __name__)


@blueprint.get("/earnings")
@require_user(Role.OWNER)
@validate_endpoint
def get_earnings(query: EarningsQuery) -> EarningsResponse:
    return build_earnings_report(get_current_user().agency_id, query)


@blueprint.get("/exports/ledger")
@require_user()
@validate_endpoint
def export_ledger(query: ExportQuery) -> SpreadsheetResponse:
    return exports.export_ledger(get_current_user().agency_id, query)


@blueprint.get("/exports/invoices")
@require_user()
@validate_endpoint
def export_invoices(query: ExportQuery) -> SpreadsheetResponse:
    return exports.export_invoices(get_current_user().agency_id, query)
