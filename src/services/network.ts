export type Network = {
  isOnline(): boolean;
  /** Returns the function that stops listening. */
  onChange(listener: () => void): () => void;
  /** Where a public https address is reached from here. */
  locate(url: string): string;
  /** Sent with every request. */
  headers: Record<string, string>;
};

/** arXiv asks clients to name themselves and a contact. */
export function userAgent(version: string, contact?: string): string {
  return `Daysheaf/${version} (${contact || "app.daysheaf"})`;
}
