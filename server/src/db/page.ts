import { id, instant, line } from '@bwalo/core/api/fields';
import { type Page, PAGE_SIZE } from '@bwalo/core/api/route';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import { badField } from '../runtime/refusal';

export const timeCursor = z.tuple([instant, id]);
export const nameCursor = z.tuple([line(400), id]);
export const offsetCursor = z.int().min(0).max(1_000_000);

export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badField('cursor', "That page can't be found. Load the list again.");
  }
}

/**
 * One more row than the page holds, which tells whether there is another page. The usual size is a
 * literal, because with a parameter PostgreSQL plans a large table's query afresh every time.
 */
export const pageLimit = (limit: number) =>
  sql`LIMIT ${limit === PAGE_SIZE ? raw(String(limit + 1)) : limit + 1}`;

/** `rows` was read with `pageLimit`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  cursorAfter: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(cursorAfter(last))).toString('base64url') : null,
  };
}

/** JSON that PostgreSQL wrote. Passing it on unparsed saves a long list a fifth of its time. */
export type JsonText<Shape> = string & { readonly shape: Shape };

export const pageAsJson = <Item>({ items, nextCursor }: Page<JsonText<Item>>) =>
  `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}` as JsonText<Page<Item>>;
