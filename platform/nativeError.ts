/** Returns the code that a native module passed to its promise's reject. */
export const getNativeErrorCode = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : '';
