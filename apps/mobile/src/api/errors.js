// These errors reach crash reports, so none of them references a request, a response or a token.

/** No response arrived: the phone is offline, or the request timed out. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The response is not from the API, such as a proxy's error page or a captive portal's HTML. */
export class ServerError extends Error {
  name = 'ServerError';
}

/** The API refused the request. `code` is stable, and `field` names the invalid input, if any. */
export class ApiError extends Error {
  name = 'ApiError';

  /** @param {{status: number, code: string, message: string, field?: string}} details */
  constructor({ status, code, message, field }) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

export function isUnauthenticated(error) {
  return error instanceof ApiError && error.status === 401;
}

/** Returns whether the API refused the request's content, so that a resend would fail too. */
export function isInputRejected(error) {
  return error instanceof ApiError && [400, 413].includes(error.status);
}

export function createSessionEndedError() {
  const message = 'the session that started this request has ended';
  return new ApiError({ status: 401, code: 'unauthenticated', message });
}
