import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { sendRequest } from './client';

/**
 * A mutation that creates something or moves money. While a request's outcome is unknown, sending
 * the same request again reuses its Idempotency-Key, so the server applies it once.
 * @param {(variables: any) => object} buildRequest Returns the options of `sendRequest`.
 */
export default function useIdempotentMutation(buildRequest, options) {
  const unresolvedAttempt = useRef(null);

  async function sendOnce(variables) {
    const request = buildRequest(variables);
    const signature = JSON.stringify(request);
    if (unresolvedAttempt.current?.signature !== signature) {
      unresolvedAttempt.current = { signature, key: createUuid() };
    }
    try {
      const idempotencyKey = unresolvedAttempt.current.key;
      const result = await sendRequest({ method: 'POST', ...request, idempotencyKey });
      unresolvedAttempt.current = null;
      return result;
    } catch (error) {
      if (!error.isOutcomeUnknown) {
        unresolvedAttempt.current = null;
      }
      throw error;
    }
  }

  return useMutation({ mutationFn: sendOnce, ...options });
}
