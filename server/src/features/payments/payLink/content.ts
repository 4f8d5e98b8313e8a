import { FAILURE_ADVICE } from '@bwalo/core/rules/failures';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { MAX_PROMPTED_MWK } from '@bwalo/core/rules/shares';
import { firstName } from '@bwalo/core/rules/text';
import { formatDayTime } from '@bwalo/core/rules/time';
import type { NamedShare } from '../shares/views';
import type { PayPage } from './template';

export const TOO_LARGE_FOR_A_LINK = `Above ${formatKwacha(MAX_PROMPTED_MWK)}, sign in to the Bwalo app to pay.`;

export const UNKNOWN_LINK: PayPage = {
  notice: {
    tone: 'neutral',
    title: "This link doesn't work",
    text: 'Check that you have all of it, or ask for a new one.',
  },
};

interface Visit {
  /** The payee has the link too, so only whoever started the attempt learns why it failed. */
  startedAttempt: boolean;
  typed?: string;
  error?: string;
}

function stateOf(share: NamedShare, { startedAttempt, typed = '', error }: Visit): PayPage {
  const payee = firstName(share.payeeName);
  if (share.status === 'waived') {
    const text = 'This share is no longer owed. Anything you have just paid comes back to you.';
    return { notice: { tone: 'neutral', title: 'Nothing to pay', text } };
  }
  if (share.settledAt) {
    const reference = share.settledBy === 'wallet' && share.reference;
    return {
      notice: { tone: 'good', title: 'Paid', text: `${payee} sees it too. This is your receipt.` },
      receipt: [
        ['To', share.payeeName],
        ['When', formatDayTime(share.settledAt)],
        reference ? ['Reference', reference] : ['How', 'Cash'],
      ],
    };
  }
  if (share.status === 'requested') {
    const instructions = (startedAttempt && share.instructions) || '';
    const text = `${instructions} This page follows the payment by itself, so don't pay again.`;
    return { notice: { tone: 'waiting', title: 'Enter your PIN on the prompt', text } };
  }
  if (share.amountMwk > MAX_PROMPTED_MWK) {
    return { notice: { tone: 'brand', title: 'Pay in the app', text: TOO_LARGE_FOR_A_LINK } };
  }
  if (!share.failure)
    return { form: { typed, error, button: `Pay ${formatKwacha(share.amountMwk)}` } };
  const text = FAILURE_ADVICE[startedAttempt ? share.failure : 'other'];
  return {
    notice: { tone: 'bad', title: 'Failed', text },
    form: { typed, error, button: 'Retry' },
  };
}

export const payPageOf = (share: NamedShare, visit: Visit): PayPage => ({
  ask: {
    who: share.payeeName,
    amount: formatKwacha(share.amountMwk),
    what: share.description,
    forWhom: `${firstName(share.payerName)}'s ${share.kind}`,
  },
  ...stateOf(share, visit),
});
