import type { SmsGateway } from '@bwalo/server/gateways/sms';
import type pg from 'pg';

type Message = Parameters<SmsGateway['send']>[0];

export const createSmsStandIn = (store: pg.Pool, onSend?: (message: Message) => void) => ({
  async send(message: Message): Promise<void> {
    await store.query('INSERT INTO dev.sms (phone, text) VALUES ($1, $2)', [
      message.to,
      message.text,
    ]);
    onSend?.(message);
  },

  /** Newest first. */
  async sent(phone?: string): Promise<Message[]> {
    const { rows } = await store.query<Message>(
      `SELECT phone AS "to", text FROM dev.sms WHERE phone = coalesce($1, phone) ORDER BY id DESC LIMIT 200`,
      [phone],
    );
    return rows;
  },
});
