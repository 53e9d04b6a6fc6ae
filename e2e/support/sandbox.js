/**
 * The sandbox's control API. Tests run in parallel, so each rule takes a `scope` that only its own
 * test matches: `{email}` for orders, `{criteria}` or `{details}` for searches and quotes.
 */

export const SANDBOX_URL = `http://localhost:${Number(process.env.E2E_PORT ?? 4050) + 2}`;

export async function sendControlRequest(method, path, body) {
  const response = await fetch(`${SANDBOX_URL}/control${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned status=${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Adds a rule of dev/sandbox/supplier/rules.py and returns its id. */
export async function addRule(effect, fields) {
  const rule = await sendControlRequest('POST', '/rules', { effect, ...fields });
  return rule.id;
}

export function deleteRule(ruleId) {
  return sendControlRequest('DELETE', `/rules/${ruleId}`);
}

/** @param {{origin: string, destination: string, date: string}} leg */
export function createFlightScope(leg) {
  return { criteria: { legs: [leg] } };
}

/** Prices every offer in `scope` exactly. `penaltyPaise` replaces its policy with a flat penalty. */
export function setFare({ scope, netPaise, commissionPaise = 0, penaltyPaise }) {
  return addRule('offer', { scope, netPaise, commissionPaise, penaltyPaise });
}

export function setHoldSeconds({ scope, seconds }) {
  return addRule('short_hold', { scope, seconds });
}

export function setSearchLatency({ scope, seconds }) {
  return addRule('latency', { scope, seconds, operation: 'search_offers' });
}

export function changePrice({ scope, deltaPaise, operation = 'create_order' }) {
  return addRule('price_change', { scope, deltaPaise, operation, count: 1 });
}

export function refuseCalls({ scope, operation, code = 'sold_out', count }) {
  return addRule('refuse', { scope, operation, code, count });
}

export function failCalls({ scope, operation, count }) {
  return addRule('fail', { scope, operation, count });
}

export function listOrders(scope) {
  return sendControlRequest('POST', '/orders/query', { scope });
}

/** Runs an action of dev/sandbox/supplier/control.py, such as `issue_ticket`, and sends its webhook. */
export function updateOrders(action, fields) {
  return sendControlRequest('POST', `/orders/${action}`, fields);
}
