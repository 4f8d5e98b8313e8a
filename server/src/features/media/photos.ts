import { randomBytes } from 'node:crypto';
import { photoName, photoNameIn } from '@bwalo/core/rules/photos';
import { DAY, later } from '@bwalo/core/rules/time';
import sql, { type Sql } from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { insertRows, selectRows } from '../../db/query';
import { type DueJob, inTransaction, type PlayerTx, type Tx } from '../../runtime/context';
import { badField, limitReached } from '../../runtime/refusal';
import { removeFiles, urlOfPhoto, writeFiles } from './files';
import { Photo } from './Photo';
import type { PreparedPhoto } from './prepare';

const PHOTOS_A_DAY = 200;
// Long enough for a post that waits on a phone until the next data bundle.
const UNATTACHED_LIFE = 30 * DAY;
const SWEEP_BATCH = 200;

export async function savePhoto(tx: PlayerTx, photo: PreparedPhoto) {
  const today = { uploaderId: tx.me.id, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Photo, today)) >= PHOTOS_A_DAY) {
    throw limitReached(`You can upload ${PHOTOS_A_DAY} photos a day.`);
  }
  const name = photoName(randomBytes(16).toString('hex'), photo);
  const expiresAt = later(tx.now, UNATTACHED_LIFE);
  await insertRows(tx, Photo, [
    { name, uploaderId: tx.me.id, ownerId: null, expiresAt, createdAt: tx.now },
  ]);
  tx.afterCommit(() => writeFiles(tx, name, photo));
  return { url: urlOfPhoto(tx, name) };
}

// The rows stay for the sweep: they count towards the day's limit, and cover a crash after commit.
async function deleteWhere(tx: Tx, condition: Sql): Promise<void> {
  const deleted = await selectRows<{ name: string }>(
    tx,
    sql`WITH deleted AS (
          UPDATE photos SET owner_id = NULL, expires_at = created_at WHERE ${condition} RETURNING name
        ) SELECT name FROM deleted`,
  );
  tx.afterCommit(() => removeFiles(tx, deleted));
}

/**
 * Makes these uploads of the player's the photos of a post, message or listing, and deletes any
 * others that it had. Gives the names to store.
 */
export async function attachPhotos(
  tx: PlayerTx,
  ownerId: string,
  urls: string[],
  field = 'photoUrls',
): Promise<string[]> {
  const names = [...new Set(urls.map((url) => photoNameIn(url) ?? ''))];
  const attached = await selectRows(
    tx,
    sql`WITH attached AS (
          UPDATE photos SET owner_id = ${ownerId}, expires_at = NULL
          WHERE name = ANY(${names}) AND uploader_id = ${tx.me.id}
            AND (owner_id = ${ownerId} OR expires_at > ${tx.now}) RETURNING name
        ) SELECT name FROM attached`,
  );
  if (attached.length < names.length) {
    throw badField(field, "A photo isn't one of your unused uploads. Remove it and add it again.");
  }
  await deleteWhere(
    tx,
    sql`owner_id = ${ownerId} AND uploader_id = ${tx.me.id} AND name <> ALL(${names})`,
  );
  return names;
}

/** Takes the names that `attachPhotos` gave. The files are gone before the request is answered. */
export const deletePhotos = (tx: Tx, names: string[]) => deleteWhere(tx, sql`name = ANY(${names})`);

export const deleteUploadsOf = (tx: Tx, { id }: { id: string }) =>
  deleteWhere(tx, sql`uploader_id = ${id}`);

export const sweepPhotos: DueJob = (services) =>
  inTransaction(services, async (tx) => {
    const swept = await selectRows<{ name: string }>(
      tx,
      sql`WITH swept AS (
            DELETE FROM photos WHERE name = ANY(ARRAY(
              SELECT name FROM photos WHERE expires_at < ${later(tx.now, -DAY)}
              ORDER BY expires_at LIMIT ${SWEEP_BATCH} FOR UPDATE SKIP LOCKED
            )) RETURNING name
          ) SELECT name FROM swept`,
    );
    await removeFiles(tx, swept);
    return swept.length === SWEEP_BATCH;
  });
