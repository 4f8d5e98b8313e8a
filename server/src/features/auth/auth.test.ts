import { authRoutes } from '@bwalo/core/api/auth';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { DAY, MINUTE, SECOND } from '@bwalo/core/rules/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { server } from '#test/serverPerFile';
import { createClient } from '../../../../dev/server/client';

const { anonymous } = server;

async function codeFor(phone) {
  await anonymous(authRoutes.sendCode, { phone });
  return { phone, code: (await server.sms.sent(phone))[0].text.slice(0, 6) };
}

const wrong = (proof) => ({ ...proof, code: proof.code === '000000' ? '000001' : '000000' });

test('a code works once, is stored hashed, and leads to profile setup', async () => {
  const proof = await codeFor(server.newPhone());
  const { accessToken, refreshToken } = await anonymous(authRoutes.verify, proof);
  await expect(anonymous(authRoutes.verify, proof)).rejects.toMatchObject({ code: 'wrong_code' });

  const { rows } = await server.store.query(
    'SELECT code_hash, token_hash FROM one_time_codes, sign_ins',
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${proof.code}|${refreshToken}`));
  const call = createClient(server.url, accessToken);
  expect(await call(meRoutes.get, {})).toMatchObject({ hasProfile: false, wallet: proof.phone });
  await expect(call(matchRoutes.list, {})).rejects.toMatchObject({ code: 'profile_required' });
});

test('a code dies after five wrong tries, even when they come at once', async () => {
  const proof = await codeFor(server.newPhone());
  await Promise.allSettled(
    Array.from({ length: 5 }, () => anonymous(authRoutes.verify, wrong(proof))),
  );
  await expect(anonymous(authRoutes.verify, proof)).rejects.toThrow('expired');
});

test('a code dies after five minutes', async () => {
  const proof = await codeFor(server.newPhone());
  await server.advance(5 * MINUTE);
  await expect(anonymous(authRoutes.verify, proof)).rejects.toThrow('expired');
});

test('a number gets a code every 30 seconds, and five an hour', async () => {
  const { phone } = await codeFor(server.newPhone());
  await expect(codeFor(phone)).rejects.toThrow('30 seconds');
  for (let sent = 1; sent < 5; sent++) await server.advance(30 * SECOND).then(() => codeFor(phone));
  await server.advance(30 * SECOND);
  await expect(codeFor(phone)).rejects.toThrow('5 codes an hour');
});

test('refresh tokens rotate, and a refresh whose answer was lost can be repeated', async () => {
  const { tokens } = await server.newPlayer();
  const lost = await anonymous(authRoutes.refresh, tokens);
  const second = await anonymous(authRoutes.refresh, tokens);
  expect(second.refreshToken).toBe(lost.refreshToken);
  const third = await anonymous(authRoutes.refresh, second);
  await expect(anonymous(authRoutes.refresh, tokens)).rejects.toMatchObject({ status: 401 });

  await anonymous(authRoutes.signOut, third);
  await expect(anonymous(authRoutes.refresh, third)).rejects.toMatchObject({ status: 401 });
});

test('an access token lasts 15 minutes, and a refresh token 90 days', async () => {
  const { tokens, call } = await server.newPlayer();
  await server.advance(90 * DAY);
  await expect(anonymous(authRoutes.refresh, tokens)).rejects.toMatchObject({ status: 401 });

  await call(meRoutes.get, {});
  vi.setSystemTime(Date.now() + 15 * MINUTE);
  onTestFinished(() => vi.useRealTimers());
  await expect(call(meRoutes.get, {})).rejects.toMatchObject({ status: 401 });
});

test("another wallet needs its own code, which can't sign anyone in", async () => {
  const player = await server.newPlayer();
  const phone = server.newPhone();
  await player.call(meRoutes.sendWalletCode, { phone });
  const proof = { phone, code: (await server.sms.sent(phone))[0].text };
  await expect(player.call(meRoutes.setWallet, { phone })).rejects.toMatchObject({ status: 400 });
  await expect(anonymous(authRoutes.verify, proof)).rejects.toMatchObject({ code: 'wrong_code' });
  expect(await player.call(meRoutes.setWallet, proof)).toMatchObject({
    wallet: phone,
    phone: player.phone,
  });
});
