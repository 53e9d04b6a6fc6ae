import { useMutation, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';

/**
 * A mutation that succeeds once the queries under `queryKey` have been refreshed.
 * @param {(variables: any) => object} buildRequest Returns the options of `sendRequest`.
 */
export default function useRefreshingMutation(queryKey, buildRequest) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(buildRequest(variables)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
