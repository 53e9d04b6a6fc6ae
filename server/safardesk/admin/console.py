"""Adds the admin console to the application."""

from datetime import timedelta

from flask import Flask, Response, request
from flask_admin import Admin
from flask_login import LoginManager

from safardesk.admin import session
from safardesk.admin.base import ConsoleView
from safardesk.admin.cells import format_time
from safardesk.admin.commands import admin_commands
from safardesk.admin.users import load_admin_user
from safardesk.admin.views.agencies import AgencyView
from safardesk.admin.views.airlines import AirlineView
from safardesk.admin.views.audit import AuditView
from safardesk.admin.views.bookings import BookingView
from safardesk.admin.views.cases import CaseView
from safardesk.admin.views.dashboard import DashboardView
from safardesk.admin.views.deletions import DeletionView
from safardesk.admin.views.departure_import import DepartureImportView
from safardesk.admin.views.departures import DepartureView
from safardesk.admin.views.deposits import DepositClaimView
from safardesk.admin.views.forex_sim import ForexSimView
from safardesk.admin.views.kyc import KycView
from safardesk.admin.views.ledger import LedgerView
from safardesk.admin.views.support import SupportRequestView
from safardesk.admin.views.visa_types import VisaTypeView
from safardesk.admin.views.visas import VisaApplicationView
from safardesk.config import Settings

IDLE_TIMEOUT = timedelta(hours=2)
CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'; frame-ancestors 'none'; form-action 'self'"

# In menu order. A view with a `queue_condition` also appears on the dashboard, with its count.
VIEW_CLASSES: list[type[ConsoleView]] = [
    KycView,
    DepositClaimView,
    VisaApplicationView,
    ForexSimView,
    CaseView,
    SupportRequestView,
    DeletionView,
    AgencyView,
    BookingView,
    LedgerView,
    DepartureView,
    DepartureImportView,
    VisaTypeView,
    AirlineView,
    AuditView,
]


def add_security_headers(response: Response) -> Response:
    if request.path.startswith("/admin/") and request.endpoint != "admin_session.static":
        response.headers.setdefault("Content-Security-Policy", CONTENT_SECURITY_POLICY)
        response.headers.setdefault("Cache-Control", "private, no-store")
        response.headers["X-Content-Type-Options"] = "nosniff"
        response.headers["Referrer-Policy"] = "same-origin"
    return response


def register_admin_console(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="safardesk_admin",
        SESSION_COOKIE_PATH="/admin",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.is_cookie_secure,
        PERMANENT_SESSION_LIFETIME=IDLE_TIMEOUT,
    )
    LoginManager(app).user_loader(load_admin_user)
    app.register_blueprint(session.blueprint)
    app.after_request(add_security_headers)
    app.add_template_filter(format_time)
    app.cli.add_command(admin_commands)

    views = [view_class() for view_class in VIEW_CLASSES]
    app.extensions["console_views"] = views
    dashboard = DashboardView(name="Dashboard", endpoint="admin", url="/admin")
    Admin(app, name="Safardesk", index_view=dashboard).add_views(*views)
