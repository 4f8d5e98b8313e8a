import { z } from 'zod';
import { id, paragraphs } from './fields';
import { nothing, route } from './route';

const reportTarget = z.object({ type: z.enum(['player', 'post', 'product']), id });
export type ReportTarget = z.infer<typeof reportTarget>;

export const complaint = z.object({
  reason: z.enum(['abuse', 'spam', 'scam', 'cheating', 'other'], 'Choose a reason.'),
  note: paragraphs(500).default(''),
});
export type ReportReason = z.infer<typeof complaint>['reason'];

/** What players call each thing that can be reported. */
export const REPORTED_NOUNS = { player: 'player', post: 'post', product: 'listing' } as const;

export const reportRoutes = {
  create: route('post', '/reports', {
    summary: 'Report a player, a post or a listing to the operator',
    input: reportTarget.extend(complaint.shape),
    output: nothing,
  }),
};
