import type { ErrorCode } from '@bwalo/core/api/errors';

/** A request that the rules turn down. Its message is shown to the player. */
export class Refusal extends Error {
  keepsChanges = false;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  /** Lets the transaction commit all the same, as counting a wrong guess needs. */
  keepingChanges(): this {
    this.keepsChanges = true;
    return this;
  }
}

export const badField = (field: string, message: string) =>
  new Refusal('bad_input', message, { [field]: message });
export const notFound = (thing: string) => new Refusal('not_found', `We can't find that ${thing}.`);
export const forbidden = (message: string) => new Refusal('forbidden', message);
export const conflict = (message: string) => new Refusal('conflict', message);
export const limitReached = (message: string) => new Refusal('limit_reached', message);
