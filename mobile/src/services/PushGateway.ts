export interface Reminder {
  /** By this phone's own clock. */
  at: Date;
  title: string;
  body: string;
  /** The deep link that a tap opens, without its `bwalo://`. */
  path: string;
}

export interface PushGateway {
  /** Tells whether reminders can show. It is called often, so it asks at most once a launch. */
  register: () => Promise<'granted' | 'denied'>;
  /** Replaces whatever was scheduled for the match, and rejects if it couldn't. */
  schedule: (matchId: string, times: Reminder[]) => Promise<void>;
  cancel: (matchId: string) => Promise<void>;
}
