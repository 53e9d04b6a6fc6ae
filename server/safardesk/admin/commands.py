"""`flask admin …`"""

import click
from flask.cli import AppGroup
from pyotp import TOTP, random_base32

from safardesk.admin.users import end_admin_sessions, find_admin_user, save_admin_user

MIN_PASSWORD_LENGTH = 12

admin_commands = AppGroup("admin", help="Manage the users of the admin console.")


@admin_commands.command("create-user")
@click.argument("email")
@click.password_option()
def create_user(email: str, password: str) -> None:
    """Create an admin user, or reset their password and authenticator."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"expected at least {MIN_PASSWORD_LENGTH} characters", param_hint="password")
    admin_user = save_admin_user(email, password, random_base32())
    click.echo("Add this to an authenticator app. It is not shown again.")
    click.echo(TOTP(admin_user.totp_secret).provisioning_uri(admin_user.email, issuer_name="Safardesk"))


@admin_commands.command("disable-user")
@click.argument("email")
def disable_user(email: str) -> None:
    """End an admin user's sessions and refuse their sign-in."""
    admin_user = find_admin_user(email)
    if admin_user is None:
        raise click.BadParameter(f"no admin user has email={email}", param_hint="email")
    admin_user.is_enabled = False
    end_admin_sessions(admin_user)
