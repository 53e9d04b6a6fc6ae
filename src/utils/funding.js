/** How a `{balancePaise, creditLimitPaise}` wallet would pay `payablePaise`. The three parts add up to it. */
export function calculateFunding({ balancePaise, creditLimitPaise }, payablePaise) {
  const fromBalancePaise = Math.min(Math.max(balancePaise, 0), payablePaise);
  const shortfallPaise = Math.max(0, payablePaise - balancePaise - creditLimitPaise);
  // Negative if the agency is already over its limit, and must clear that too.
  const fromCreditPaise = payablePaise - fromBalancePaise - shortfallPaise;
  return { fromBalancePaise, fromCreditPaise, shortfallPaise };
}
