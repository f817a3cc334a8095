/**
 * Runs a synchronous operation on a Skia object and then frees its native
 * memory, also if the operation throws.
 */
export const disposeAfter = <Resource extends {dispose(): void}, Result>(
  resource: Resource,
  operation: (resource: Resource) => Result,
): Result => {
  try {
    return operation(resource);
  } finally {
    resource.dispose();
  }
};
