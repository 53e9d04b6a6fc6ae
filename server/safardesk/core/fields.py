"""Field types that normalise text as people type it, then validate it.

Each error's type is the code that the client receives for the field.
"""

import re
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field, validate_email
from pydantic_core import PydanticCustomError

PERSON_NAME_PATTERN = re.compile(r"[A-Za-z ]{2,40}")
PAN_PATTERN = re.compile(r"[A-Z]{5}[0-9]{4}[A-Z]")
PASSPORT_NUMBER_PATTERN = re.compile(r"[A-Z0-9]{5,15}")
# A government body has D in position 14, and may hold a TAN in place of the PAN.
GSTIN_PATTERN = re.compile(
    r"(0[1-9]|[12][0-9]|3[0-8]|97)"
    r"([A-Z]{5}[0-9]{4}[A-Z][1-9A-Z][ZD]|[A-Z]{4}[0-9]{5}[A-Z][1-9A-Z]D)[0-9A-Z]"
)
MOBILE_NUMBER_TYPES = {phonenumbers.PhoneNumberType.MOBILE, phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE}


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_text_line(text: str) -> str:
    line = collapse_whitespace(text)
    if not line:
        raise PydanticCustomError("missing", "value is blank")
    return line


def parse_person_name(text: str) -> str:
    name = collapse_whitespace(text)
    if not PERSON_NAME_PATTERN.fullmatch(name):
        raise PydanticCustomError("invalid_name", "expected 2 to 40 letters and spaces")
    return name


def parse_mobile(text: str) -> str:
    """Return the number in E.164. A number without a country code is Indian."""
    error = PydanticCustomError("invalid_mobile", "expected a mobile number")
    try:
        number = phonenumbers.parse(text, "IN")
    except phonenumbers.NumberParseException:
        raise error from None
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_email(text: str) -> str:
    try:
        return validate_email(text)[1].lower()
    except PydanticCustomError:
        raise PydanticCustomError("invalid_email", "expected an e-mail address") from None


def _create_identifier_validator(pattern: re.Pattern[str], error_code: str) -> AfterValidator:
    def parse_identifier(text: str) -> str:
        identifier = "".join(text.split()).upper()
        if not pattern.fullmatch(identifier):
            raise PydanticCustomError(error_code, "value does not match the identifier's pattern")
        return identifier

    return AfterValidator(parse_identifier)


ShortText = Annotated[str, Field(max_length=200)]
TextLine = Annotated[ShortText, AfterValidator(parse_text_line)]
PersonName = Annotated[ShortText, AfterValidator(parse_person_name)]
Mobile = Annotated[ShortText, AfterValidator(parse_mobile)]
Email = Annotated[ShortText, AfterValidator(parse_email)]
Gstin = Annotated[ShortText, _create_identifier_validator(GSTIN_PATTERN, "invalid_gstin")]
Pan = Annotated[ShortText, _create_identifier_validator(PAN_PATTERN, "invalid_pan")]
PassportNumber = Annotated[
    ShortText, _create_identifier_validator(PASSPORT_NUMBER_PATTERN, "invalid_passport")
]
CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
# A GST state code.
StateCode = Annotated[str, Field(pattern=r"^(0[1-9]|[12][0-9]|3[0-8]|97)$")]
