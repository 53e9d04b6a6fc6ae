"""Arithmetic on penalty tiers and price lines, for implementations of the Supplier protocol."""

from collections.abc import Sequence
from datetime import datetime

from safardesk.integrations.supplier.offers import PenaltyTier


def get_penalty_paise(policy: Sequence[PenaltyTier], instant: datetime) -> int:
    started_tiers = [tier for tier in policy if tier.starts_at <= instant]
    return max(started_tiers, key=lambda tier: tier.starts_at).penalty_paise if started_tiers else 0


def get_free_cancel_deadline(policy: Sequence[PenaltyTier] | None, instant: datetime) -> datetime | None:
    """Return when the first penalty starts, if that is after `instant`."""
    deadline = min((tier.starts_at for tier in policy or [] if tier.penalty_paise), default=instant)
    return deadline if deadline > instant else None


def merge_policies(policies: Sequence[list[PenaltyTier] | None]) -> list[PenaltyTier] | None:
    """Return the policy of an order made of several offers. It is unknown if any of theirs is."""
    known_policies = [policy for policy in policies if policy is not None]
    if len(known_policies) < len(policies):
        return None
    start_times = sorted({tier.starts_at for policy in known_policies for tier in policy})
    return [
        PenaltyTier(
            starts_at=starts_at,
            penalty_paise=sum(get_penalty_paise(policy, starts_at) for policy in known_policies),
        )
        for starts_at in start_times
    ]
