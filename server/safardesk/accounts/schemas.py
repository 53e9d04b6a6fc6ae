from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from safardesk.accounts.models import KycReviewState, KycStatus, Role
from safardesk.core.fields import (
    Email,
    Gstin,
    Mobile,
    Pan,
    ShortText,
    StateCode,
    TextLine,
    parse_email,
    parse_mobile,
)
from safardesk.core.schema import Schema


def parse_identifier(text: str) -> str:
    return parse_email(text) if "@" in text else parse_mobile(text)


# A mobile number in E.164, or an e-mail address in lower case.
Identifier = Annotated[ShortText, AfterValidator(parse_identifier)]
NewPassword = Annotated[str, Field(min_length=8, max_length=200)]
Code = Annotated[str, Field(max_length=20)]
Address = Annotated[str, Field(min_length=1, max_length=300)]


class RegistrationRequest(Schema):
    name: TextLine
    agency_name: TextLine
    mobile: Mobile
    email: Email
    password: NewPassword


class VerificationRequest(Schema):
    code: Code


class SignInRequest(Schema):
    identifier: Identifier
    password: ShortText


class ResetCodeRequest(Schema):
    identifier: Identifier


class PasswordResetRequest(Schema):
    identifier: Identifier
    code: Code
    password: NewPassword


class PasswordChangeRequest(Schema):
    current_password: ShortText
    new_password: NewPassword


class UserResponse(Schema):
    id: UUID
    name: str
    role: Role
    mobile: str
    email: str


class AgencyResponse(Schema):
    id: UUID
    name: str
    kyc_status: KycStatus
    kyc_review_state: KycReviewState
    kyc_rejection_reason: str | None = None
    gstin: str | None = None
    pan: str | None = None


class ProfileResponse(Schema):
    user: UserResponse
    agency: AgencyResponse


class SessionResponse(ProfileResponse):
    token: str


class KycRequest(Schema):
    pan: Pan
    gstin: Gstin | None = None
    address: Address
    state_code: StateCode
    pan_upload_id: UUID
    gst_upload_id: UUID | None = None


class BrandingRequest(Schema):
    address: Address
    state_code: StateCode
    phone: TextLine
    email: Email
    invoice_header: str = Field("", max_length=300)


class LogoRequest(Schema):
    upload_id: UUID | None = Field(description="null removes the logo")


class BrandingResponse(Schema):
    name: str
    logo_data_url: str | None
    address: str | None
    state_code: str | None
    phone: str | None
    email: str | None
    gstin: str | None
    invoice_header: str


class TeamUserChange(Schema):
    name: TextLine
    role: Literal["staff", "corporate"]


class TeamUserInvitation(TeamUserChange):
    mobile: Mobile
    email: Email


class TeamUserResponse(UserResponse):
    has_password: bool


class TeamResponse(Schema):
    items: list[TeamUserResponse]
