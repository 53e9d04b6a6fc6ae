"""Sign-in and sign-out. The blueprint also carries the console's templates and static files."""

from flask import Blueprint, flash, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from flask_login import current_user, login_user, logout_user
from flask_wtf import FlaskForm
from wtforms import PasswordField
from wtforms.validators import InputRequired

from safardesk.accounts.rate_limits import count_guess, limit_by_address
from safardesk.admin.forms import create_text_field
from safardesk.admin.users import authenticate_admin_user, end_admin_sessions

blueprint = Blueprint(
    "admin_session",
    __name__,
    url_prefix="/admin",
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
)


class SignInForm(FlaskForm):  # type: ignore[misc]
    email = create_text_field("E-mail")
    password = PasswordField("Password", [InputRequired()])
    code = create_text_field("Authenticator code")


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_by_address
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        count_guess(f"admin:{form.email.data.lower()}")
        if admin_user := authenticate_admin_user(form.email.data, form.password.data or "", form.code.data):
            session.clear()
            session.permanent = True
            login_user(admin_user)
            return redirect(url_for("admin.show_dashboard"))
        flash("The e-mail, password or code is wrong. A code works only once.", "error")
    return render_template("console/sign_in.html", form=form)


@blueprint.errorhandler(RateLimitExceeded)
def show_rate_limit(_error: RateLimitExceeded) -> ResponseReturnValue:
    flash("Too many attempts. Try again in 15 minutes.", "error")
    return render_template("console/sign_in.html", form=SignInForm()), 429


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if current_user.is_authenticated and FlaskForm().validate_on_submit():
        end_admin_sessions(current_user)
        logout_user()
    return redirect(url_for(".sign_in"))
