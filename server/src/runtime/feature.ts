import type { Command } from 'commander';
import type { Router } from 'express';
import type { Endpoint } from '../http/endpoint';
import type { DueJob, LiveSocket, Services } from './context';
import type { Wiring } from './hook';

/** All that one feature adds to the server. */
export interface Feature {
  entities?: (new () => object)[];
  endpoints?: Endpoint[];
  /** Routes outside the JSON API: pages, files and provider callbacks. */
  pages?: (router: Router, services: Services) => void;
  listeners?: Wiring[];
  /** Run every second, and whenever `wake` is called with their name. */
  dueJobs?: Record<string, DueJob>;
  onSocket?: (services: Services, socket: LiveSocket) => void;
  /** Adds the feature's commands to `npm run ops`. */
  commands?: (program: Command, services: () => Promise<Services>) => void;
}
