from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

INDIA_ZONE = ZoneInfo("Asia/Kolkata")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_india_date() -> date:
    return datetime.now(INDIA_ZONE).date()


def get_india_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, INDIA_ZONE)


def get_india_day_end(day: date) -> datetime:
    return datetime.combine(day, time.max, INDIA_ZONE)
