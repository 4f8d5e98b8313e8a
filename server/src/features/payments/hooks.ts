import { defineHook } from '../../runtime/hook';
import type { Share } from './Share';

/** Fires under the bill's lock before a share is acted on, so that a missed deadline can end it. */
export const beforeShareChanges = defineHook<Pick<Share, 'subjectType' | 'subjectId'>>();

/** Paid by wallet, paid in cash or waived by its payee. */
export const shareSettled = defineHook<Share>();

/** A listener may refuse an undo, but never a reversal. */
export const shareReopened = defineHook<{ share: Share; cause: 'undo' | 'reversal' }>();

/** The owner of a guest's number has started to pay in the app. */
export const guestSteppedForward = defineHook<Share>();
