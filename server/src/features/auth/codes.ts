import { randomInt } from 'node:crypto';
import { RESEND_SECONDS } from '@bwalo/core/api/auth';
import { HOUR, later, MINUTE, SECOND } from '@bwalo/core/rules/time';
import { IsNull, MoreThan } from 'typeorm';
import { insertRows, lock, newId, updateRow } from '../../db/query';
import type { Tx } from '../../runtime/context';
import { limitReached, Refusal } from '../../runtime/refusal';
import { withProviderTimeout } from '../../runtime/timeout';
import { OneTimeCode } from './entities';
import { keyedHash } from './keyedHash';

const CODE_LIFE = 5 * MINUTE;
const TRIES = 5;
const CODES_AN_HOUR = 5;

export async function sendCode(tx: Tx, phone: string, walletOwnerId: string | null): Promise<void> {
  await lock(tx, phone);
  const recent = await tx.db.findBy(OneTimeCode, {
    phone,
    createdAt: MoreThan(later(tx.now, -HOUR)),
  });
  if (recent.length >= CODES_AN_HOUR) {
    throw limitReached(`A number gets ${CODES_AN_HOUR} codes an hour. Try again later.`);
  }
  if (recent.some(({ createdAt }) => later(createdAt, RESEND_SECONDS * SECOND) > tx.now)) {
    throw limitReached(`We just sent a code. Wait ${RESEND_SECONDS} seconds before asking again.`);
  }

  const id = newId();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = keyedHash(tx, id, code);
  await insertRows(tx, OneTimeCode, [
    { id, phone, walletOwnerId, codeHash, triesLeft: TRIES, createdAt: tx.now },
  ]);

  // Not through the outbox, which would store the code in the clear.
  const text = `${code} is your Bwalo ${walletOwnerId ? 'wallet' : 'sign-in'} code. Never share it.`;
  tx.afterCommit(() =>
    withProviderTimeout(tx.sms.send({ to: phone, text })).catch((err: unknown) => {
      tx.log.error({ err }, 'A code was not sent');
      throw new Refusal('unavailable', "We couldn't send the text. Try again in a minute.");
    }),
  );
}

const wrongCode = (message: string) => new Refusal('wrong_code', message, { code: message });

export async function spendCode(
  tx: Tx,
  { phone, code }: { phone: string; code: string },
  walletOwnerId: string | null,
): Promise<void> {
  await lock(tx, phone);
  const latest = await tx.db.findOne(OneTimeCode, {
    where: { phone, walletOwnerId: walletOwnerId ?? IsNull() },
    order: { createdAt: 'DESC' },
  });
  if (!latest || latest.triesLeft === 0 || later(latest.createdAt, CODE_LIFE) <= tx.now) {
    throw wrongCode('That code has expired. Ask for a new one.');
  }
  const isRight = latest.codeHash === keyedHash(tx, latest.id, code);
  await updateRow(tx, OneTimeCode, latest, { triesLeft: isRight ? 0 : latest.triesLeft - 1 });
  if (!isRight) {
    const advice = latest.triesLeft > 0 ? 'Check the text and try again.' : 'Ask for a new one.';
    throw wrongCode(`That code is wrong. ${advice}`).keepingChanges();
  }
}
