import re

from flask import current_app
from pyotp import TOTP

from safardesk.admin.users import save_admin_user

ADMIN_EMAIL = "ops@example.com"
ADMIN_PASSWORD = "a long admin password"
TOTP_SECRET = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP"


class ConsoleClient:
    """A browser on the admin console, with cookies."""

    def __init__(self):
        self.app = current_app._get_current_object()
        self.client = self.app.test_client()

    def send(self, method, path, **options):
        with self.app.app_context():
            response = self.client.open(path, method=method, **options)
        return self.get(response.location) if response.status_code == 302 else response

    def get(self, path, **query):
        return self.send("GET", path, query_string=query or None)

    def submit(self, path, **fields):
        """Open the form at `path`, and submit it with its CSRF token."""
        token = re.search(r'name="csrf_token"[^>]*value="([^"]+)"', self.get(path).text)[1]
        return self.send("POST", path, data={"csrf_token": token, "reason": "Checked", **fields})

    def sign_in(self, **fields):
        defaults = {"email": ADMIN_EMAIL, "password": ADMIN_PASSWORD, "code": TOTP(TOTP_SECRET).now()}
        return self.submit("/admin/sign-in", **(defaults | fields))


def create_admin_user():
    return save_admin_user(ADMIN_EMAIL, ADMIN_PASSWORD, TOTP_SECRET)


def open_console():
    create_admin_user()
    console = ConsoleClient()
    console.sign_in()
    return console
