import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { thumbnailOf } from '@bwalo/core/rules/photos';
import express, { type Router } from 'express';
import sql, { type Sql } from 'sql-template-tag';
import type { Services } from '../../runtime/context';
import type { PreparedPhoto } from './prepare';

const PATH = '/media';

export const urlOfPhoto = ({ config }: Services, name: string) =>
  `${config.publicUrl}${PATH}/${name}`;

/** The URLs for a column that holds an array of names. */
export const photoUrlsSql = (services: Services, names: Sql) =>
  sql`ARRAY(SELECT ${urlOfPhoto(services, '')}::text || unnest(${names}))`;

export async function writeFiles({ config }: Services, name: string, photo: PreparedPhoto) {
  await mkdir(config.mediaDir, { recursive: true });
  await Promise.all([
    writeFile(join(config.mediaDir, name), photo.full),
    writeFile(join(config.mediaDir, thumbnailOf(name)), photo.thumbnail),
  ]);
}

export async function removeFiles({ config }: Services, photos: { name: string }[]) {
  const files = photos.flatMap(({ name }) => [name, thumbnailOf(name)]);
  await Promise.all(files.map((file) => rm(join(config.mediaDir, file), { force: true })));
}

export function serveFiles(router: Router, { config }: Services): void {
  const headers = new Headers({
    // A name is never reused. `private` keeps a deleted photo from living on in a shared cache.
    'Cache-Control': 'private, max-age=31536000, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  router.use(
    PATH,
    express.static(config.mediaDir, {
      index: false,
      redirect: false,
      setHeaders: (response) => response.setHeaders(headers),
    }),
  );
}
