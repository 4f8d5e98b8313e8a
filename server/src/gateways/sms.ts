export interface SmsGateway {
  /** Resolves once the provider has taken the text, and throws if it hasn't. `to` is +265…. */
  send(message: { to: string; text: string }): Promise<void>;
}
