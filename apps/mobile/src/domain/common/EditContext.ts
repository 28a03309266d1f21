/** The non-deterministic inputs of an edit, injected so that domain functions stay pure. */
export interface EditContext {
  generateId(): string;
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export function getTimestamp(context: EditContext): string {
  return new Date(context.getTimeMs()).toISOString();
}
