import { z } from 'zod';

/** `account` routes work before profile setup; `player` routes need it done. */
export type Access = 'public' | 'account' | 'player';
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The one declaration from which validation, the app's types and the OpenAPI document follow. */
export interface Route<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
  M extends Method = Method,
  A extends Access = Access,
> {
  method: M;
  path: string;
  summary: string;
  access: A;
  /** Path parameters together with the query (GET) or the JSON body (the rest). */
  input: Input;
  output: Output;
}

export type Request<R extends Route> = z.input<R['input']>;
export type Input<R extends Route> = z.output<R['input']>;
export type Output<R extends Route> = z.output<R['output']>;

export function route<
  I extends z.ZodObject,
  O extends z.ZodType,
  M extends Method,
  A extends Access = 'player',
>(
  method: M,
  path: string,
  details: { summary: string; input: I; output: O; access?: A },
): Route<I, O, M, NoInfer<A>> {
  return { method, path, access: 'player' as A, ...details };
}

export const PATH_PARAMETER = /:(\w+)/g;

/** Spreads a route's input over the URL and the query or body. */
export function toHttp({ method, path }: Pick<Route, 'method' | 'path'>, input: object) {
  const rest = new Map<string, unknown>(Object.entries(input));
  const url = path.replace(PATH_PARAMETER, (_, name: string) => {
    const value = String(rest.get(name));
    rest.delete(name);
    return encodeURIComponent(value);
  });
  const fields = Object.fromEntries(rest);
  return method === 'get' ? { method, url, params: fields } : { method, url, data: fields };
}

export const nothing = z.object({});

export const PAGE_SIZE = 20;

const PAGE_MESSAGE = 'A page holds 1 to 100 items.';

export const pageQuery = z.object({
  cursor: z.string().max(600).optional(),
  limit: z
    .union(
      [
        z.coerce.number<number>(PAGE_MESSAGE).int().min(1).max(100),
        z.literal('').transform(() => PAGE_SIZE),
      ],
      PAGE_MESSAGE,
    )
    .default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
