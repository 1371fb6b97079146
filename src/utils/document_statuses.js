/** The statuses with which the documents service resolves. */
export const DOCUMENT_STATUSES = {
  completed: 'completed',
  cancelled: 'cancelled',
  unavailable: 'unavailable',
  failed: 'failed',
  tooLarge: 'too_large',
  notUtf8: 'not_utf8',
};
