"""Prints the current TOTP code of the seeded admin user."""

from pyotp import TOTP

from dev.settings import ADMIN_TOTP_SECRET

if __name__ == "__main__":
    print(TOTP(ADMIN_TOTP_SECRET).now())
