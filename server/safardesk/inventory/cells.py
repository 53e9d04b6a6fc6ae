"""Parses cells as people type them. A ValueError's message is shown to the admin user."""

import re
from datetime import date, time
from decimal import Decimal

from safardesk.core.schema import MAX_AMOUNT_PAISE

MONTH_PREFIXES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
WEEKDAY_PATTERN = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b")
# `₹` is saved as `?` in Windows-1252, and becomes three characters when UTF-8 is read as Windows-1252.
CURRENCY_PATTERN = re.compile(r"^(₹|\?|â‚¹|rs\.?|inr)|(₹|inr|/-)$")
GROUPED_AMOUNT_PATTERN = re.compile(r"([0-9]+|[0-9]{1,3}(,[0-9]{2,3})*,[0-9]{3})(\.[0-9]{1,2}0*)?")
DECIMAL_COMMA_PATTERN = re.compile(r"([0-9]+|[0-9]{1,3}(\.[0-9]{3})+),[0-9]{1,2}")
TIME_PATTERN = re.compile(r"([0-9]{1,2})[:.]?([0-9]{2})(?::00)?(am|pm|hrs?|h)?")
TRAILING_TIME_PATTERN = re.compile(r"(.+?)[ T,]+([0-9]{1,2}:[0-9]{2}.*)")


def parse_rupees(text: str) -> int:
    """Return paise."""
    amount = CURRENCY_PATTERN.sub("", text.lower().replace(" ", ""))
    if DECIMAL_COMMA_PATTERN.fullmatch(amount):
        amount = amount.replace(".", "").replace(",", ".")
    # `4.500` is 4,500 in some locales.
    if not GROUPED_AMOUNT_PATTERN.fullmatch(amount) or re.search(r"\.[0-9]{3}$", amount):
        raise ValueError("is not an amount in rupees, such as 4,500 or 4500.50")
    amount_paise = int(Decimal(amount.replace(",", "")) * 100)
    if amount_paise > MAX_AMOUNT_PAISE // 100:
        raise ValueError("is more than ₹1 crore")
    return amount_paise


def parse_count(text: str, *, unit_pattern: str = "") -> int:
    match = re.fullmatch(rf"([0-9]{{1,3}})(?:[.,]0+)? ?(?:{unit_pattern})?", text.lower())
    if match is None:
        raise ValueError("is not a whole number from 0 to 999")
    return int(match[1])


def parse_date(text: str) -> date:
    """Read a day-first or ISO date, or one with a month's name. A month-first number is never guessed."""
    words = WEEKDAY_PATTERN.sub("", re.sub(r"[ t]0?0:00(:00)?$", "", text.lower()))
    parts = re.findall(r"[0-9]+|[a-z]{3,}", words)
    try:
        if len(parts) == 3 and len(parts[0]) == 4 and parts[0].isdigit():
            parts.reverse()
        elif parts and parts[0].isalpha():
            parts[:2] = reversed(parts[:2])
        day, month, year = parts
        month_number = MONTH_PREFIXES.index(month[:3]) + 1 if month.isalpha() else int(month)
        parsed_date = date(int(f"20{year}" if len(year) == 2 else year), month_number, int(day))
    except (ValueError, OverflowError):
        raise ValueError("is not a date with the day first, such as 25/02/2027 or 25 Feb 2027") from None
    if not 2000 <= parsed_date.year < 2100:
        raise ValueError("is not a date in this century")
    return parsed_date


def parse_time(text: str) -> time:
    match = TIME_PATTERN.fullmatch(text.lower().replace(" ", ""))
    is_12_hour_clock = match is not None and match[3] in ("am", "pm")
    if match is None or int(match[1]) > (12 if is_12_hour_clock else 23) or int(match[2]) > 59:
        raise ValueError("is not a time, such as 06:15 or 6:15 PM")
    hour = int(match[1]) % 12 + (12 if match[3] == "pm" else 0) if is_12_hour_clock else int(match[1])
    return time(hour, int(match[2]))


def parse_date_and_time(text: str) -> tuple[date, time | None]:
    match = TRAILING_TIME_PATTERN.fullmatch(text)
    return (parse_date(match[1]), parse_time(match[2])) if match else (parse_date(text), None)
