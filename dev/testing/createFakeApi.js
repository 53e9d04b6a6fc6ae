import { AxiosError } from 'axios';

class ErrorReply {
  constructor(status, code, details = {}) {
    this.status = status;
    this.data = { code, message: code, details };
  }
}

/** A reply that is one of the API's errors. */
export const createErrorReply = (status, code, details) => new ErrorReply(status, code, details);

/** A reply that never arrives. */
export const NETWORK_FAILURE = Symbol('network failure');

/**
 * An axios adapter that answers from `replies`, keyed like `GET /me`. A reply is a body, or a
 * function of `{body, params}` that returns one. A test may change `replies` and read `requests`.
 */
export default function createFakeApi(replies) {
  const requests = [];

  async function adapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const entry = replies[route] ?? createErrorReply(404, 'not_found');
    const reply = typeof entry === 'function' ? await entry(request) : entry;
    if (reply === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    if (reply instanceof ErrorReply) {
      throw new AxiosError(reply.data.code, 'ERR_BAD_RESPONSE', config, null, {
        ...reply,
        headers: {},
      });
    }
    return { status: 200, data: reply, headers: {}, config };
  }

  const listRequests = route => requests.filter(request => request.route === route);

  return { adapter, replies, requests, listRequests };
}
