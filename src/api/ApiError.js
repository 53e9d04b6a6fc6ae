/**
 * A failed request. `code` is the server's, or `network` or `timeout` when no answer came.
 */
export default class ApiError extends Error {
  constructor({ code, message, status = null, details = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** Error codes by dotted field path. */
  get fieldCodes() {
    return this.details.fields ?? {};
  }

  /** True if the server may have applied the request. */
  get isOutcomeUnknown() {
    return this.status === null || this.status >= 500;
  }
}
