/** Expo's native errors carry a code that is made from the name of their class. */
export const hasCode = (error: unknown, code: string): boolean =>
  error instanceof Error && 'code' in error && error.code === code;
