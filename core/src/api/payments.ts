import { z } from 'zod';
import { SETTLEMENTS, SHARE_KINDS, SHARE_STATUSES } from '../rules/shares';
import { link } from './activity';
import { byId, id, instant, phone } from './fields';
import { nothing, pageOf, pageQuery, route } from './route';

/** A share as lists carry it. A guest's id is null to everyone but the guest. */
export const shareBrief = z.object({
  id,
  kind: z.enum(SHARE_KINDS),
  payerId: id.nullable(),
  payeeId: id.nullable(),
  amountMwk: z.int(),
  status: z.enum(SHARE_STATUSES),
  settledBy: z.enum(SETTLEMENTS).nullable(),
  /** Groups one person's shares and refunds on a bill. In a match it is their seat. */
  debtor: z.string(),
});
export type ShareBrief = z.infer<typeof shareBrief>;

const shareAction = z.enum(['pay', 'request', 'remind', 'cash', 'waive', 'undo']);
export type ShareAction = z.infer<typeof shareAction>;

const payoutStage = z.enum(['held', 'on_its_way', 'in_wallet']);
export type PayoutStage = z.infer<typeof payoutStage>;

export const share = shareBrief.extend({
  payerName: z.string(),
  payeeName: z.string(),
  description: z.string(),
  subject: link,
  createdAt: instant,
  settledAt: instant.nullable(),
  /** What the viewer can do now. */
  actions: z.array(shareAction),
  // For payer and payee only.
  payUrl: z.string().optional(),
  reference: z.string().optional(),
  askedAt: instant.optional(),
  payout: payoutStage.optional(),
  // For the payer only.
  wallet: z.string().optional(),
  instructions: z.string().optional(),
  failure: z.string().optional(),
});
export type Share = z.infer<typeof share>;

const receiptStep = z.object({
  step: z.enum(['requested', 'failed', 'paid', 'reversed', 'paid_out', 'returned']),
  at: instant,
  amountMwk: z.int(),
  reference: z.string(),
});
export type ReceiptStep = z.infer<typeof receiptStep>;

const direction = z.enum(['owedToMe', 'iOwe']);

const personBalance = z.object({
  key: z.string(),
  name: z.string(),
  totalMwk: z.int(),
  shareCount: z.int(),
  /** The oldest ten. */
  shares: z.array(share),
});
export type PersonBalance = z.infer<typeof personBalance>;

export const balances = z.object({ owedToMeMwk: z.int(), iOweMwk: z.int() });
export type Balances = z.infer<typeof balances>;

const onShare = (action: string, summary: string) =>
  route('post', `/shares/:id/${action}`, { summary, input: byId, output: share });

export const paymentRoutes = {
  balances: route('get', '/me/balances', {
    summary: 'Unpaid totals each way',
    input: nothing,
    output: balances,
  }),
  people: route('get', '/me/balances/people', {
    summary: 'Unpaid shares by person, largest total first',
    input: pageQuery.extend({ direction }),
    output: pageOf(personBalance),
  }),
  history: route('get', '/me/payments', {
    summary: 'Settled shares, newest first',
    input: pageQuery,
    output: pageOf(share),
  }),
  get: route('get', '/shares/:id', { summary: 'One share', input: byId, output: share }),
  receipt: route('get', '/shares/:id/receipt', {
    summary: 'A share with every step that its money took',
    input: byId,
    output: z.object({ share, steps: z.array(receiptStep) }),
  }),
  request: route('post', '/shares/:id/request', {
    summary: 'Start a payment, or text a guest their pay link. Only the payer can name a wallet',
    input: byId.extend({ wallet: phone.optional() }),
    output: share,
  }),
  remind: onShare('remind', 'Remind the payer, once a day'),
  cash: onShare('cash', 'Mark a share as paid in cash'),
  waive: onShare('waive', 'Waive a share'),
  undo: onShare('undo', 'Undo a waiver or a cash mark'),
};
