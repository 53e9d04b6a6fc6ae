from typing import Any
from uuid import UUID

from flask import url_for
from markupsafe import Markup
from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select
from wtforms import SelectChoice, SelectField
from wtforms.validators import NumberRange

from safardesk.accounts.agencies import reactivate_agency, set_credit_limit, suspend_agency
from safardesk.accounts.models import Agency, KycStatus, User
from safardesk.accounts.team import list_team_users
from safardesk.admin.cells import format_time, render_link, render_state
from safardesk.admin.forms import ReasonForm, RupeesField, create_text_field
from safardesk.admin.records import Action, RecordView
from safardesk.core.money import format_paise
from safardesk.wallet.adjustments import post_correction, post_payout

RELATED_VIEWS = {"Bookings": "admin_bookings", "Ledger": "admin_ledger", "Audit log": "admin_audit"}


class CreditLimitForm(ReasonForm):
    credit_limit_paise = RupeesField("Credit limit (₹)")


class AdjustmentForm(ReasonForm):
    amount_paise = RupeesField("Amount (₹)", [NumberRange(min=1, message="Enter more than ₹0.")])
    reference = create_text_field("Reference", description="A bank or ticket reference. The agency sees it.")


class CorrectionForm(AdjustmentForm):
    sign = SelectField(
        "Direction",
        choices=[SelectChoice("1", "Credit the agency"), SelectChoice("-1", "Debit the agency")],
        coerce=int,
    )


def render_users(agency: Agency) -> Markup:
    users = list_team_users(agency.id)
    return Markup("<br>").join(f"{user.name} ({user.role}) · {user.mobile} · {user.email}" for user in users)


def render_related_links(agency: Agency) -> Markup:
    return Markup(" · ").join(
        render_link(label, url_for(f"{endpoint}.list_records", agency_id=agency.id))
        for label, endpoint in RELATED_VIEWS.items()
    )


class AgencyView(RecordView[Agency]):
    title = "Agencies"
    slug = "agencies"
    model = Agency
    search_hint = "Name, PAN, GSTIN, mobile or e-mail"
    columns = {
        "Name": lambda agency: agency.name,
        "Balance": lambda agency: format_paise(agency.balance_paise),
        "Credit limit": lambda agency: format_paise(agency.credit_limit_paise),
        "Joined": lambda agency: format_time(agency.created_at),
        "Status": lambda agency: render_state(agency.kyc_status),
    }
    details = {
        "PAN": lambda agency: agency.pan,
        "GSTIN": lambda agency: agency.gstin,
        "Address": lambda agency: agency.address,
        "Users": render_users,
        "Records": render_related_links,
    }
    actions = [
        Action(
            "credit-limit",
            "Set credit limit",
            lambda agency, form: set_credit_limit(agency.id, form.credit_limit_paise.data),
            form_class=CreditLimitForm,
            description="How far below zero new bookings may take the balance.",
            is_prefilled=True,
        ),
        Action(
            "payout",
            "Record a payout",
            lambda agency, form: post_payout(agency.id, form.amount_paise.data, form.reference.data),
            form_class=AdjustmentForm,
            is_available=lambda agency: agency.balance_paise > 0,
            description="Debits money that is being transferred back to the agency's bank account.",
        ),
        Action(
            "correction",
            "Post a correction",
            lambda agency, form: post_correction(
                agency.id, form.sign.data * form.amount_paise.data, form.reference.data
            ),
            form_class=CorrectionForm,
            description="Adds a ledger entry. Existing entries never change.",
        ),
        Action(
            "suspend",
            "Suspend",
            lambda agency, _form: suspend_agency(agency.id),
            is_available=lambda agency: agency.kyc_status is KycStatus.ACTIVE,
            description="Stops new holds and payments. Refunds and paid bookings still finish.",
            is_destructive=True,
        ),
        Action(
            "reactivate",
            "Reactivate",
            lambda agency, _form: reactivate_agency(agency.id),
            is_available=lambda agency: agency.kyc_status is KycStatus.SUSPENDED,
        ),
    ]

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [Agency.name, Agency.pan, Agency.gstin]

    def build_search_condition(self, text: str) -> ColumnElement[bool]:
        is_user_match = or_(
            User.email.icontains(text, autoescape=True),
            User.mobile.contains(text.replace(" ", "").replace("-", ""), autoescape=True),
        )
        has_matching_user = Agency.id.in_(select(User.agency_id).where(is_user_match))
        return or_(super().build_search_condition(text), has_matching_user)

    def get_agency_id(self, row: Agency) -> UUID:
        return row.id
