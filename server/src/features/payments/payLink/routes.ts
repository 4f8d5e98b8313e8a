import { ERROR_STATUSES } from '@bwalo/core/api/errors';
import { id, phone } from '@bwalo/core/api/fields';
import { isUnpaid, MAX_PROMPTED_MWK } from '@bwalo/core/rules/shares';
import express, { type Request, type Response, type Router } from 'express';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { toErrorBody } from '../../../http/errors';
import { inTransaction, readContext, type Services, type Tx } from '../../../runtime/context';
import { forbidden } from '../../../runtime/refusal';
import { areBlocked } from '../../players/directory';
import { User } from '../../players/entities';
import { lockShare } from '../shares/lockShare';
import { selectShares } from '../shares/views';
import { Transfer } from '../Transfer';
import { applyToCollection } from '../transfers/collectionOutcome';
import { startCollection } from '../transfers/startCollection';
import { payPageOf, TOO_LARGE_FOR_A_LINK, UNKNOWN_LINK } from './content';
import { type PayPage, renderPayPage } from './template';

type LinkRequest = Request<{ token: string }>;

const REFRESH_SECONDS = 3;
const submitted = z.object({ phone: z.string() }).catch({ phone: '' });

const show = (response: Response, page: PayPage) =>
  response
    .set('Cache-Control', 'no-store')
    .set(
      'Content-Security-Policy',
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
    )
    .send(renderPayPage(page));

async function isWalletBlocked(tx: Tx, wallet: string, askerId: string): Promise<boolean> {
  for (const owner of await tx.db.findBy(User, [{ phone: wallet }, { wallet }])) {
    if (await areBlocked(tx, owner.id, askerId)) return true;
  }
  return false;
}

async function payByLink(tx: Tx, payToken: string, wallet: string): Promise<Transfer | undefined> {
  const share = await lockShare(tx, { payToken });
  const causedById = share.payeeId ?? share.payerId;
  if (!isUnpaid(share) || !causedById) return undefined;
  if (share.amountMwk > MAX_PROMPTED_MWK) throw forbidden(TOO_LARGE_FOR_A_LINK);
  const attempt = await startCollection(tx, share, { wallet, causedById });
  // It fails unsent and counts like any other. A refusal would let a blocker try numbers for free
  // until they found the one of the player they blocked.
  if (attempt && (await isWalletBlocked(tx, wallet, causedById))) {
    await applyToCollection(tx, share, attempt, { state: 'failed', reason: 'other' });
  }
  return attempt;
}

export function servePayLinks(router: Router, services: Services): void {
  const findShare = async (token: string) =>
    /^[\w-]+$/.test(token)
      ? (await selectShares(readContext(services), sql`WHERE s.pay_token = ${token}`))[0]
      : undefined;

  // Chat apps fetch links for previews, so this one only ever reads.
  router.get(
    '/pay/:token',
    services.finishBeforeStop(async (request: LinkRequest, response: Response) => {
      const share = await findShare(request.params.token);
      if (!share) return show(response.status(404), UNKNOWN_LINK);
      const attemptId = id.safeParse(request.query.attempt).data;
      const { reference } = share;
      const startedAttempt =
        !!attemptId &&
        !!reference &&
        (await services.dataSource.manager.existsBy(Transfer, { id: attemptId, reference }));
      if (share.status === 'requested') response.set('Refresh', String(REFRESH_SECONDS));
      return show(response, payPageOf(share, { startedAttempt }));
    }),
  );

  router.post(
    '/pay/:token',
    express.urlencoded(),
    services.finishBeforeStop(async (request: LinkRequest, response: Response) => {
      const share = await findShare(request.params.token);
      if (!share) return show(response.status(404), UNKNOWN_LINK);
      const typed = submitted.parse(request.body).phone;
      try {
        const wallet = phone.parse(typed);
        const attempt = await inTransaction(services, (tx) =>
          payByLink(tx, share.payToken, wallet),
        );
        return response.redirect(
          303,
          `${share.payToken}${attempt ? `?attempt=${attempt.id}` : ''}`,
        );
      } catch (error) {
        const { code, message } = toErrorBody(error, services.log);
        const visit = { startedAttempt: false, typed, error: message };
        return show(response.status(ERROR_STATUSES[code]), payPageOf(share, visit));
      }
    }),
  );
}
