/* eslint-env jest */

export const SPEC_LIMITS = {
  freeNoteLimit: 20,
  freeClipLimit: 30,
  freePanelSlots: 6,
};

/**
 * Returns a fetchLimits function that resolves with response, or throws it when
 * it is an Error.
 */
export function createFakeLimits(response = SPEC_LIMITS) {
  return jest.fn(async () => {
    if (response instanceof Error) {
      throw response;
    }
    return response;
  });
}
