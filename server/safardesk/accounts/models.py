from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.core.model import Entity, PaiseColumn
from safardesk.uploads.models import Upload


class KycStatus(StrEnum):
    PENDING_KYC = "pending_kyc"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class KycReviewState(StrEnum):
    NOT_SUBMITTED = "not_submitted"
    IN_REVIEW = "in_review"
    REJECTED = "rejected"
    APPROVED = "approved"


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
    # A data URL, so that documents render offline. Deferred, since every payment loads the agency.
    logo_url: Mapped[str | None] = mapped_column(deferred=True)
    address: Mapped[str | None]
    state_code: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    invoice_header: Mapped[str] = mapped_column(default="")
    kyc_status: Mapped[KycStatus] = mapped_column(default=KycStatus.PENDING_KYC)
    balance_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    credit_limit_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    settled_entry_count: Mapped[int] = mapped_column(BigInteger, default=0)


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "mobile", unique=True, postgresql_where=text("removed_at IS NULL")),
        Index(None, "email", unique=True, postgresql_where=text("removed_at IS NULL")),
    )

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    mobile: Mapped[str]
    email: Mapped[str]
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    password_hash: Mapped[str | None]
    removed_at: Mapped[datetime | None]

    agency: Mapped[Agency] = relationship()

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Entity):
    """A session token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SessionSocket(Entity):
    """An open Socket.IO connection, recorded so that any process can close it with its session."""

    __tablename__ = "session_sockets"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
    socket_id: Mapped[str] = mapped_column(unique=True)


class Registration(Entity):
    """A sign-up whose mobile number is not yet verified."""

    __tablename__ = "registrations"

    name: Mapped[str]
    agency_name: Mapped[str]
    mobile: Mapped[str]
    email: Mapped[str]
    password_hash: Mapped[str]
    # The ids that the owner and the agency will have.
    user_id: Mapped[UUID] = mapped_column(default=uuid4)
    agency_id: Mapped[UUID] = mapped_column(default=uuid4)


class OneTimeCode(Entity):
    __tablename__ = "one_time_codes"

    subject_id: Mapped[UUID] = mapped_column(unique=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class KycSubmission(Entity):
    __tablename__ = "kyc_submissions"

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    state: Mapped[KycReviewState] = mapped_column(default=KycReviewState.IN_REVIEW, index=True)
    pan: Mapped[str]
    gstin: Mapped[str | None]
    pan_upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"))
    gst_upload_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"))
    rejection_reason: Mapped[str | None]

    agency: Mapped[Agency] = relationship()
    pan_upload: Mapped[Upload] = relationship(foreign_keys=pan_upload_id)
    gst_upload: Mapped[Upload | None] = relationship(foreign_keys=gst_upload_id)
