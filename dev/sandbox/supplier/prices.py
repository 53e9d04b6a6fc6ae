"""Splitting and scaling of prices, exact to the paisa."""

from collections.abc import Sequence

from safardesk.integrations.supplier.offers import PenaltyTier, PriceLine

TAX_PERCENT = 18


def split_amount(amount_paise: int, weights: Sequence[int]) -> list[int]:
    """Split in proportion to `weights`. The first share takes the remainder."""
    shares = [amount_paise * weight // (sum(weights) or 1) for weight in weights]
    shares[0] += amount_paise - sum(shares)
    return shares


def create_price_lines(
    net_paise: int, commission_paise: int, weights: dict[tuple[int | None, int], int]
) -> list[PriceLine]:
    """Split a price by `weights`, whose keys are (traveller_index, part_index)."""
    net_shares = split_amount(net_paise, list(weights.values()))
    commission_shares = split_amount(commission_paise, list(weights.values()))
    lines = []
    for key, net_share, commission_share in zip(weights, net_shares, commission_shares, strict=True):
        tax_paise = net_share * TAX_PERCENT // 10_000 * 100
        lines.append(
            PriceLine(
                traveller_index=key[0],
                part_index=key[1],
                base_fare_paise=net_share - tax_paise,
                tax_paise=tax_paise,
                commission_paise=commission_share,
            )
        )
    return lines


def sum_net_paise(lines: Sequence[PriceLine]) -> int:
    return sum(line.net_paise for line in lines)


def scale_price_lines(
    lines: Sequence[PriceLine], net_paise: int, commission_paise: int | None = None
) -> list[PriceLine]:
    if commission_paise is None:
        commission_paise = sum(line.commission_paise for line in lines)
    weights = {(line.traveller_index, line.part_index): line.net_paise for line in lines}
    return create_price_lines(net_paise, commission_paise, weights)


def reprice_policy(
    policy: list[PenaltyTier] | None, old_net_paise: int, new_net_paise: int
) -> list[PenaltyTier] | None:
    """Keep each fixed penalty, up to the new net. A penalty of the whole net stays the whole net."""
    return policy and [
        PenaltyTier(
            starts_at=tier.starts_at,
            penalty_paise=(
                new_net_paise
                if tier.penalty_paise >= old_net_paise
                else min(tier.penalty_paise, new_net_paise)
            ),
        )
        for tier in policy
    ]
