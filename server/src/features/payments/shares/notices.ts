import sql from 'sql-template-tag';
import { selectRow } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { type Notice, notify } from '../../activity/notify';
import type { Share } from '../Share';
import { hasGuestPayee, hasGuestPayer } from './actions';

type ShareNotice = Pick<Notice, 'kind' | 'title' | 'alert'> & {
  detail?: string;
  /** Starts the title with the other party's name. */
  byOther?: boolean;
};

async function otherParty(tx: Tx, share: Share, than: 'payer' | 'payee'): Promise<Notice['actor']> {
  const [id, isGuest] =
    than === 'payer'
      ? [share.payeeId, hasGuestPayee(share)]
      : [share.payerId, hasGuestPayer(share)];
  return isGuest
    ? { id: null, name: share.guestName ?? '' }
    : selectRow(tx, sql`SELECT id, name FROM users WHERE id = ${id}`);
}

async function tell(tx: Tx, share: Share, whom: 'payer' | 'payee', notice: ShareNotice) {
  await notify(tx, [whom === 'payer' ? share.payerId : share.payeeId], {
    detail: share.description,
    ...notice,
    actor: notice.byOther ? await otherParty(tx, share, whom) : undefined,
    link: { type: 'share', id: share.id },
  });
}

export const tellPayer = (tx: Tx, share: Share, notice: ShareNotice) =>
  tell(tx, share, 'payer', notice);

export const tellPayee = (tx: Tx, share: Share, notice: ShareNotice) =>
  tell(tx, share, 'payee', notice);
