import { phone } from '@bwalo/core/api/fields';
import { MINUTE } from '@bwalo/core/rules/time';
import express, { Router } from 'express';
import { z } from 'zod';
import { DEMO_PHONES } from '../demo/cast';
import type { DevServer } from '../devServer';
import { BEHAVIOURS } from '../standIns/mobileMoney';
import { renderConsole } from './page';

const phoneFilter = z.object({ phone: phone.optional() });

export function consoleRoutes({ services, sms, money, clock, advance }: DevServer): Router {
  const accounts = () =>
    services.dataSource.query<object[]>(
      `SELECT phone, name, ARRAY(SELECT id FROM clubs WHERE u.id = ANY(admin_ids)) AS "adminOfClubIds"
       FROM users u WHERE phone = ANY($1) ORDER BY array_position($1, phone)`,
      [DEMO_PHONES],
    );

  return Router()
    .use(express.json())
    .get('/', async (request, response) => {
      const state = {
        accounts: await accounts(),
        texts: await sms.sent(phoneFilter.parse(request.query).phone),
        prompts: (await money.record()).filter(({ state }) => state === 'pending'),
        wallets: await money.wallets(),
        now: clock.now(),
      };
      response.send(renderConsole(state));
    })
    .get('/accounts', async (_request, response) => {
      response.json({ items: await accounts() });
    })
    .get('/sms', async (request, response) => {
      response.json({ items: await sms.sent(phoneFilter.parse(request.query).phone) });
    })
    .get('/money', async (_request, response) => {
      response.json({ items: await money.record() });
    })
    .put('/money/wallets/:phone', async (request, response) => {
      const { behaviour } = z.object({ behaviour: z.enum(BEHAVIOURS) }).parse(request.body);
      await money.setBehaviour(phone.parse(request.params.phone), behaviour);
      response.json({ behaviour });
    })
    .post('/money/prompts/:reference', async (request, response) => {
      const { state } = z.object({ state: z.enum(['paid', 'failed']) }).parse(request.body);
      await money.answerPrompt(request.params.reference, state);
      response.json({ state });
    })
    .post('/clock', async (request, response) => {
      const minutes = z.object({ advanceMinutes: z.number().min(0).max(5_000_000) });
      await advance(Math.round(minutes.parse(request.body).advanceMinutes * MINUTE));
      response.json({ now: clock.now() });
    });
}
