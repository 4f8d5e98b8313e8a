import { playerRoutes } from '@bwalo/core/api/players';
import { expect, test } from 'vitest';
import { owedShare } from '#test/owedShare';
import { server } from '#test/serverPerFile';

const read = async (url) => (await fetch(url)).text();
const submit = (url, phone) => fetch(url, { method: 'POST', body: new URLSearchParams({ phone }) });

test('opening a link starts nothing; paying follows through to a receipt, once', async () => {
  const { payUrl, payer, read: readShare } = await owedShare('waiting');
  const page = await read(payUrl);
  expect(page).toContain('Thoko Banda asks for MWK 5,000');
  expect(page).not.toMatch(/<script|src=|stylesheet/);
  expect(Buffer.byteLength(page)).toBeLessThan(20_000);
  expect(await readShare()).toMatchObject({ status: 'pending' });

  const [waiting] = await Promise.all([submit(payUrl, payer.phone), submit(payUrl, payer.phone)]);
  expect(waiting.headers.get('refresh')).toBe('3');
  await server.money.setBehaviour(payer.phone, 'normal');
  await server.settle();
  const receipt = await read(payUrl);
  expect(receipt).toContain((await readShare()).reference);
  expect(page + (await waiting.text()) + receipt).not.toMatch(/995 ?\d\d ?\d\d/);
  expect(await server.movementsOf(payer)).toEqual(['collect 5000 paid']);
});

test('only whoever started the attempt sees why it failed', async () => {
  const { payUrl, payer } = await owedShare('decline');
  const { url } = await submit(payUrl, payer.phone);
  await server.settle();
  expect(await read(url)).toContain('declined');
  expect(await read(payUrl)).not.toContain('declined');
});

test('names and typing stay text, and a bad number is kept with its error', async () => {
  const organiser = await server.newPlayer({ name: '<b>Thoko</b>' });
  const { shares } = await server.newMatch(organiser, [{ name: '"><i>' }]);
  const response = await submit(shares[1].payUrl, '"><u>099');
  const page = await response.text();
  expect(response.status).toBe(400);
  expect(page).toContain('value="&quot;&gt;&lt;u&gt;099"');
  expect(page).toContain('Enter a Malawi mobile number');
  expect(page).not.toMatch(/<b>Thoko|<i>|<u>/);
});

test.each(['nothing', '%00'])('the link /pay/%s is not found', async (token) => {
  expect((await fetch(`${server.url}/pay/${token}`)).status).toBe(404);
});

test("a blocked player's number gets no prompt, and no answer of its own", async () => {
  const { payUrl, payee, payer } = await owedShare('waiting');
  const target = await server.newPlayer();
  await payee.call(playerRoutes.block, { id: target.id });
  const statuses = [];
  for (let turn = 0; turn < 4; turn++) statuses.push((await submit(payUrl, target.phone)).status);
  expect(statuses).toEqual([200, 200, 200, 429]);

  await submit(payUrl, payer.phone);
  const pageFor = async (phone) => (await submit(payUrl, phone)).text();
  expect(await pageFor(target.phone)).toBe(await pageFor(server.newPhone()));
  await server.settle();
  expect(await server.movementsOf(target)).toEqual([]);
});
