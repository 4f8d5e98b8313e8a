export interface PushGateway {
  /** Asks for permission if it hasn't been decided, and tells whether reminders can show. */
  register: () => Promise<'granted' | 'denied'>;
  /** Replaces whatever was scheduled for the match. */
  schedule: (matchId: string, times: { at: Date; title: string; body: string }[]) => Promise<void>;
  cancel: (matchId: string) => Promise<void>;
}
