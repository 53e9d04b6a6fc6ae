from typing import Any

from flask import current_app, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin import BaseView
from flask_login import current_user
from flask_wtf.csrf import generate_csrf


class ConsoleView(BaseView):
    """A page of the console, open only to a signed-in admin user."""

    def is_accessible(self) -> bool:
        return bool(current_user.is_authenticated)

    def inaccessible_callback(self, name: Any, **kwargs: Any) -> ResponseReturnValue:
        return redirect(url_for("admin_session.sign_in"))

    def count_queued_rows(self) -> int | None:
        """Return how many rows await an admin user, or None if this page is not a queue."""
        return None

    def render_page(self, template_name: str, **context: Any) -> str:
        menu = [(view, view.count_queued_rows()) for view in current_app.extensions["console_views"]]
        return self.render(f"console/{template_name}", menu=menu, csrf_token=generate_csrf(), **context)
