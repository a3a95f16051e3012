/** Logs only the error's class, because a database error's message holds diary data. */
export const logError = (operation: string, error: unknown): void => {
  console.warn(`${operation} failed with ${error instanceof Error ? error.name : typeof error}`);
};
