/** An expected failure whose message is written for the user. It is shown, and not recorded as a crash. */
export class UserError extends Error {}

/** The server gave no usable reply, so the same request may succeed later. */
export class UnreachableError extends UserError {
  constructor(cause) {
    super('Mendward cannot be reached. Check your signal and try again.', { cause });
  }
}

/** A form has invalid input. `subscribeToFix(listener)` reports its correction, and returns an unsubscribe function. */
export class ValidationError extends UserError {
  constructor(message, subscribeToFix) {
    super(message);
    this.subscribeToFix = subscribeToFix;
  }
}
