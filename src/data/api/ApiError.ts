import type { ErrorResponse } from './generated/types';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** The server responded with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, body: unknown) {
    // A proxy in front of the server responds with bodies of its own.
    const response = isErrorResponse(body)
      ? body
      : { code: 'unknown', message: UNKNOWN_ERROR_MESSAGE, fieldErrors: {} };
    super(response.message);
    this.status = status;
    this.body = response;
  }
}

/** The request failed or timed out without a response. The server may still have processed it. */
export class NetworkError extends Error {
  constructor() {
    super("Can't reach Fanfold. Check your connection and try again.");
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'fieldErrors' in body;
}

export function hasErrorStatus(
  error: unknown,
  status: number,
): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Returns text for the user, which the message of a programming error is not. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return Object.values(error.body.fieldErrors)[0] ?? error.message;
  }
  return error instanceof NetworkError ? error.message : UNKNOWN_ERROR_MESSAGE;
}

/** Returns text for the user, and logs a programming error so that it is not lost. */
export function reportError(error: unknown): string {
  if (!(error instanceof ApiError || error instanceof NetworkError)) {
    console.error(error);
  }
  return describeError(error);
}
