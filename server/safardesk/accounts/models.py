from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.core.model import Entity, PaiseColumn


class KycStatus(StrEnum):
    PENDING_KYC = "pending_kyc"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"
    CORPORATE = "corporate"


class Agency(Entity):
    __tablename__ = "agencies"
    __table_args__ = (CheckConstraint("credit_limit_paise >= 0", name="credit_limit_not_negative"),)

    name: Mapped[str]
    gstin: Mapped[str | None]
    pan: Mapped[str | None]
    logo_url: Mapped[str | None]
    kyc_status: Mapped[KycStatus] = mapped_column(default=KycStatus.PENDING_KYC)
    balance_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    credit_limit_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    settled_entry_count: Mapped[int] = mapped_column(BigInteger, default=0)


class User(Entity):
    __tablename__ = "users"

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    mobile: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    password_hash: Mapped[str | None]

    agency: Mapped[Agency] = relationship(lazy="joined", innerjoin=True)


class UserSession(Entity):
    """A session token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
