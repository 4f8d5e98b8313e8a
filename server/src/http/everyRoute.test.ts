import { toHttp } from '@bwalo/core/api/route';
import axios from 'axios';
import { describe, expect, test } from 'vitest';
import { MALFORMED_VALUES, sampleInput } from '#test/samples';
import { server } from '#test/serverPerFile';
import { addDemoData } from '../../../dev/server/demo';
import { features } from '../features';

/** The only ways in which a stranger may change a row that is someone else's. */
const OPEN_TO_ALL = ['post /matches/:id/join', 'post /orders'];

const PRIVATE = /\+265(991|881)0000|\/pay\/|"pickupCode":"|"birthYear":(?!1994)\d|"sentAt"/;

const demo = await addDemoData(server);
const query = async (text) => (await server.store.query(text)).rows;
const tables = server.services.dataSource.entityMetadatas;

const realIds = [];
for (const { tableName } of tables.filter(
  (table) => table.findColumnWithPropertyName('id')?.type === 'uuid',
)) {
  const [ends] = await query(`SELECT min(id::text), max(id::text) FROM ${tableName}`);
  realIds.push(...Object.values(ends).filter(Boolean));
}

const allRows = async () =>
  (
    await query(
      tables
        .map(({ tableName: name }) => `SELECT '${name} ' || md5(t::text) AS row FROM ${name} t`)
        .join(' UNION ALL '),
    )
  ).map(({ row }) => row);

async function send(route, input, account) {
  // A lone surrogate can't be written into a URL at all.
  const inUrl = ([name, value]) =>
    typeof value === 'string' && (route.method === 'get' || route.path.includes(`:${name}`));
  const sendable = Object.entries(input).map((field) =>
    inUrl(field) ? [field[0], field[1].toWellFormed()] : field,
  );
  return axios.request({
    ...toHttp(route, Object.fromEntries(sendable)),
    baseURL: server.url,
    proxy: false,
    validateStatus: null,
    responseType: 'text',
    headers: { Authorization: account && `Bearer ${account.tokens.accessToken}` },
  });
}

describe.each(
  features.flatMap(({ endpoints = [] }) =>
    endpoints.map(({ route }) => [`${route.method} ${route.path}`, route]),
  ),
)('%s', (name, route) => {
  const inputWith = (id) => sampleInput(route, id, server.clock.now());

  test('needs a token, unless it is part of signing in', async () => {
    if (route.access === 'public') expect(route.path).toMatch(/^\/auth\//);
    else expect((await send(route, inputWith(realIds[0]))).status).toBe(401);
  });

  test("shows a stranger nothing private, and leaves others' rows alone", async () => {
    const stranger = await server.newPlayer();
    await server.runDueWork();
    const before = await allRows();
    const inputs = new Map(realIds.map(inputWith).map((input) => [JSON.stringify(input), input]));
    for (const input of inputs.values()) {
      const { status, data } = await send(route, input, stranger);
      expect(status, data).toBeLessThan(500);
      if (!OPEN_TO_ALL.includes(name)) expect(data).not.toMatch(PRIVATE);
    }
    if (OPEN_TO_ALL.includes(name) || inputs.size === 1) return;
    const after = new Set(await allRows());
    expect(before.filter((row) => !after.has(row))).toEqual([]);
  });

  test('answers malformed input without a 5xx', async () => {
    const player = await server.newPlayer();
    const valid = inputWith(demo.clubIds.area43);
    for (const field of [...Object.keys(route.input.shape), 'unknown']) {
      const answers = await Promise.all(
        MALFORMED_VALUES.map((value) => send(route, { ...valid, [field]: value }, player)),
      );
      expect(
        MALFORMED_VALUES.filter((_, index) => answers[index].status >= 500),
        field,
      ).toEqual([]);
    }
  });
});
