from decimal import ROUND_HALF_UP, Decimal
from itertools import accumulate, pairwise


def round_to_paise(amount_paise: Decimal) -> int:
    return int(amount_paise.quantize(Decimal(1), rounding=ROUND_HALF_UP))


def calculate_percent_paise(amount_paise: int, percent: Decimal) -> int:
    return round_to_paise(amount_paise * percent / 100)


def format_paise(amount_paise: int) -> str:
    """Format with Indian digit grouping, as `₹1,48,250` or `₹1,48,250.50`."""
    rupees, paise = divmod(abs(amount_paise), 100)
    digits = str(rupees)
    groups = [digits[-3:]]
    for end_index in range(len(digits) - 3, 0, -2):
        groups.insert(0, digits[max(0, end_index - 2) : end_index])
    sign = "−" if amount_paise < 0 else ""
    fraction = f".{paise:02d}" if paise else ""
    return f"{sign}₹{','.join(groups)}{fraction}"


def allocate_paise(amount_paise: int, weights: list[int]) -> list[int]:
    """Split `amount_paise` in proportion to `weights`, into shares that add up to it exactly."""
    total_weight = sum(weights)
    boundaries = [amount_paise * weight_sum // total_weight for weight_sum in accumulate(weights, initial=0)]
    return [end - start for start, end in pairwise(boundaries)]
