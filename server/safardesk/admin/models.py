from flask_login import UserMixin
from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity


class AdminUser(UserMixin, Entity):  # type: ignore[misc]
    __tablename__ = "admin_users"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    totp_secret: Mapped[str]
    # The time step of the last accepted code, so that no code is accepted twice.
    last_totp_step: Mapped[int] = mapped_column(BigInteger, default=0)
    is_enabled: Mapped[bool] = mapped_column(default=True)
    # Part of the session cookie. Incrementing it ends every session of this admin user.
    session_version: Mapped[int] = mapped_column(default=0)

    def get_id(self) -> str:
        return f"{self.id}:{self.session_version}"
