import sql from 'sql-template-tag';
import { selectRow } from '../../db/query';
import type { Services, Viewer } from '../../runtime/context';
import { Refusal } from '../../runtime/refusal';
import { readAccessToken } from './accessTokens';

export const signedOut = () => new Refusal('unauthorized', 'Sign in to continue.');
export const suspended = () => new Refusal('suspended', 'This account is suspended.');

export async function identify(services: Services, accessToken: string): Promise<Viewer> {
  const userId = readAccessToken(services.config, accessToken);
  if (!userId) throw signedOut();
  return readViewer(services, userId);
}

/** Reads the player afresh each time, so that deletion and suspension take hold at once. */
export async function readViewer(services: Services, userId: string): Promise<Viewer> {
  const viewer = await selectRow<Viewer & { isSuspended: boolean }>(
    { db: services.dataSource.manager },
    sql`SELECT id, name, phone, wallet, rating, city, suspended_at IS NOT NULL AS "isSuspended"
        FROM users WHERE id = ${userId} AND deleted_at IS NULL`,
  );
  if (!viewer) throw signedOut();
  if (viewer.isSuspended) throw suspended();
  return viewer;
}
