/** An expected failure. Its message is written for the user; code branches on its kind. */
export class Failure extends Error {
  readonly kind: string;

  constructor(kind: string, message: string) {
    super(message);
    this.name = "Failure";
    this.kind = kind;
  }
}

export function isFailure(error: unknown, ...kinds: string[]): boolean {
  return error instanceof Failure && kinds.includes(error.kind);
}

export function cancelled(): Failure {
  return new Failure("cancelled", "Cancelled.");
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function offline(): Failure {
  return new Failure("offline", "You are offline.");
}
