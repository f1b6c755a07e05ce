/** The first message in a form error, which for a list or an object sits under the part at fault. */
export function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) {
    return undefined;
  }
  if ('message' in error && typeof error.message === 'string') {
    return error.message;
  }
  return Object.values(error).map(firstMessage).find(Boolean);
}
