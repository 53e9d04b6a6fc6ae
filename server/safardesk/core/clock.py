from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

INDIA_ZONE = ZoneInfo("Asia/Kolkata")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_india_date() -> date:
    return datetime.now(INDIA_ZONE).date()
