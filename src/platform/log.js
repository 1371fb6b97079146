/** Writes to logcat. It omits error.message, which can contain the user's text. */
export function logFailure(operation, error) {
  // eslint-disable-next-line no-console
  console.warn(`${operation} failed with ${error?.code ?? error?.name}`);
}
