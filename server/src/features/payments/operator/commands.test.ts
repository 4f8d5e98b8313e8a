import { HOUR } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { ops } from '#test/ops';
import { owedShare, report } from '#test/owedShare';
import { server } from '#test/serverPerFile';

test('a transfer open for an hour is listed, looked up and resolved', async () => {
  const { request, read, payee } = await owedShare('waiting');
  const { reference } = await request();
  expect(await ops('transfers')).toContain('No transfer needs attention');
  await server.advance(HOUR);
  expect(await ops('transfers')).toContain(reference);
  expect(await ops('reference', ` ${reference.toLowerCase()}`)).toMatch(
    /Chisomo Phiri to Thoko Banda, MWK 5,000.*requested/,
  );

  await ops('resolve', reference, 'paid');
  await server.settle();
  expect(await read()).toMatchObject({ status: 'paid' });
  expect(await server.movementsOf(payee)).toEqual(['payout 5000 paid']);
  await expect(ops('resolve', reference, 'failed')).rejects.toThrow("can't become failed");
});

test("the books name a reversal after payout as the operator's loss, and catch missing money", async () => {
  const { request, read, id } = await owedShare();
  const { reference } = await request();
  await server.settle();
  expect(await ops('books')).toContain('with a loss of MWK 0.');

  await report(reference, { state: 'reversed' });
  expect(await read()).toMatchObject({ status: 'paid' });
  expect(await ops('books')).toMatch(new RegExp(`${reference}.*loss of MWK 5,000`, 's'));
  expect(await ops('transfers')).toContain(reference);
  await ops('resolve', reference, 'reviewed');
  expect(await ops('transfers')).not.toContain(reference);

  await server.store.query("DELETE FROM transfers WHERE share_id = $1 AND kind = 'payout'", [id]);
  await server.store.query("UPDATE transfers SET state = 'paid' WHERE share_id = $1", [id]);
  await expect(ops('books')).rejects.toThrow("don't balance");
});
