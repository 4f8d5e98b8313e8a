import type { meRoutes } from '@bwalo/core/api/me';
import type { Input } from '@bwalo/core/api/route';
import { HOUR, later } from '@bwalo/core/rules/time';
import { MoreThan } from 'typeorm';
import type { PlayerTx } from '../../runtime/context';
import { badField, limitReached } from '../../runtime/refusal';
import { sendCode, spendCode } from '../auth/codes';
import { OneTimeCode } from '../auth/entities';
import { User } from '../players/entities';
import { walletChanged } from '../players/hooks';
import { getMe } from './profile';

const WALLET_CODES_AN_HOUR = 5;

export async function sendWalletCode(tx: PlayerTx, { phone }: { phone: string }): Promise<void> {
  const recent = { walletOwnerId: tx.me.id, createdAt: MoreThan(later(tx.now, -HOUR)) };
  if ((await tx.db.countBy(OneTimeCode, recent)) >= WALLET_CODES_AN_HOUR) {
    throw limitReached(`You can ask for ${WALLET_CODES_AN_HOUR} wallet codes an hour.`);
  }
  await sendCode(tx, phone, tx.me.id);
}

export async function setWallet(tx: PlayerTx, { phone, code }: Input<typeof meRoutes.setWallet>) {
  if (phone !== tx.me.phone) {
    if (!code) throw badField('code', 'Enter the code that we sent to that number.');
    await spendCode(tx, { phone, code }, tx.me.id);
  }
  await tx.db.update(User, { id: tx.me.id }, { wallet: phone });
  await walletChanged.fire(tx, { id: tx.me.id, wallet: phone });
  return getMe(tx);
}
