/** An error's message and those of its causes, for a person at a terminal. */
export function messageWithCauses(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${messageWithCauses(error.cause)}` : error.message;
}
