/** A failure whose `message` and `detail` are written for the user. */
export class UserError extends Error {
  name = 'UserError';

  /** `detail` gives the cause, or says what to do next. */
  constructor(message: string, readonly detail?: string) {
    super(message);
  }
}

/** Returns `error` if it is a UserError, or else wraps it in one with the given text. */
export function toUserError(
  error: unknown,
  message: string,
  detail?: string,
): UserError {
  return error instanceof UserError
    ? error
    : Object.assign(new UserError(message, detail), { cause: error });
}

export class CancellationError extends Error {
  name = 'CancellationError';
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new CancellationError('signal is aborted');
  }
}
