const REFUSAL_CODES = [
  'already-exists',
  'failed-precondition',
  'invalid-argument',
  'not-found',
  'out-of-range',
  'permission-denied',
];

// Functions report a lost connection as `internal`.
const CONNECTION_CODES = ['deadline-exceeded', 'internal', 'unavailable'];

export class BackendError extends Error {
  /** A gRPC status name, such as `permission-denied`. */
  readonly code: string;
  /** The cause that one of our functions named, such as `childDeleted`. */
  readonly reason: string | null;

  constructor(code: string, message: string, reason: string | null = null) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
    this.reason = reason;
  }
}

/** Returns true when repeating the request cannot succeed. */
export function isRefusal(error: unknown): error is BackendError {
  return error instanceof BackendError && (error.reason !== null || REFUSAL_CODES.includes(error.code));
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof BackendError && CONNECTION_CODES.includes(error.code);
}

export function getRefusalReason(error: unknown): string | null {
  return error instanceof BackendError ? error.reason : null;
}
