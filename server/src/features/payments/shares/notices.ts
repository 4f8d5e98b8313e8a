import sql from 'sql-template-tag';
import type { Tx } from '../../../runtime/context';
import { type Notice, notify } from '../../activity/notify';
import type { Share } from '../Share';
import { hasGuestPayee, hasGuestPayer } from './actions';
import { findNamedShare } from './views';

type ShareNotice = Pick<Notice, 'kind' | 'title' | 'alert'> & {
  detail?: string;
  /** Starts the title with the other party's name. */
  byOther?: boolean;
};

async function tell(tx: Tx, share: Share, whom: 'payer' | 'payee', notice: ShareNotice) {
  const { payerName, payeeName } = await findNamedShare(tx, sql`s.id = ${share.id}`);
  const other =
    whom === 'payer'
      ? { id: hasGuestPayee(share) ? null : share.payeeId, name: payeeName }
      : { id: hasGuestPayer(share) ? null : share.payerId, name: payerName };
  await notify(tx, [whom === 'payer' ? share.payerId : share.payeeId], {
    detail: share.description,
    ...notice,
    actor: notice.byOther ? other : undefined,
    link: { type: 'share', id: share.id },
  });
}

export const tellPayer = (tx: Tx, share: Share, notice: ShareNotice) =>
  tell(tx, share, 'payer', notice);

export const tellPayee = (tx: Tx, share: Share, notice: ShareNotice) =>
  tell(tx, share, 'payee', notice);
