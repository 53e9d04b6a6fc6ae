import pytest
from pydantic import TypeAdapter, ValidationError

from safardesk.core.fields import Gstin, Mobile, PersonName
from safardesk.core.money import format_paise


@pytest.mark.parametrize("text", ["+91 98765-43210", "098765 43210", "9876543210", "91 98765 43210"])
def test_mobile_is_normalised_to_e164(text):
    assert TypeAdapter(Mobile).validate_python(text) == "+919876543210"


@pytest.mark.parametrize("text", ["011 2345 6789", "12345", "not a number"])
def test_landline_or_malformed_mobile_is_refused(text):
    with pytest.raises(ValidationError, match="invalid_mobile"):
        TypeAdapter(Mobile).validate_python(text)


def test_name_whitespace_is_collapsed():
    assert TypeAdapter(PersonName).validate_python("  Rohan   Kumar ") == "Rohan Kumar"


@pytest.mark.parametrize("text", ["K", "D'Souza", "A. Kumar", "x" * 41])
def test_name_outside_the_rule_is_refused(text):
    with pytest.raises(ValidationError, match="invalid_name"):
        TypeAdapter(PersonName).validate_python(text)


@pytest.mark.parametrize(
    "gstin", ["27AAPFU0939F1ZV", "38AAPFU0939F1ZV", "97AAPFU0939F1ZV", "07DELA12345B1DZ"]
)
def test_gstin_is_upper_cased_and_accepted(gstin):
    assert TypeAdapter(Gstin).validate_python(f" {gstin.lower()} ") == gstin


@pytest.mark.parametrize("text", ["39AAPFU0939F1ZV", "27AAPFU0939F1Z", "07DELA12345B1ZZ"])
def test_gstin_outside_the_pattern_is_refused(text):
    with pytest.raises(ValidationError, match="invalid_gstin"):
        TypeAdapter(Gstin).validate_python(text)


@pytest.mark.parametrize(
    ("amount_paise", "expected"),
    [(0, "₹0"), (14_825_050, "₹1,48,250.50"), (1_234_567_890, "₹1,23,45,678.90"), (-435_000, "−₹4,350")],
)
def test_amount_has_indian_digit_grouping(amount_paise, expected):
    assert format_paise(amount_paise) == expected
