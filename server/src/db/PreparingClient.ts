import pg from 'pg';

const MAX_PREPARED_STATEMENTS = 600;
const statementNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names each statement, so that PostgreSQL plans it once a connection. TypeORM never does. */
export class PreparingClient extends pg.Client {
  // `never` is the one return type that fits all of pg's overloads.
  override query(...args: unknown[]): never {
    const [text, values] = args;
    const isParameterised = typeof text === 'string' && Array.isArray(values) && args.length === 2;
    const send = super.query.bind(this) as (...args: unknown[]) => never;
    return isParameterised ? send({ name: nameOf(text), text, values }) : send(...args);
  }
}
