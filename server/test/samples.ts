import { DAY, dayOf, HOUR, later } from '@bwalo/core/rules/time';
import { z } from 'zod';

const TYPED_TEXT = {
  phone: '0995999999',
  wallet: '0995999999',
  code: '123456',
  pickupCode: '123456',
};

/** An input that a route's schema should accept, with `id` wherever one is wanted. */
export function sampleInput(route, id: string, now: Date) {
  let hours = 0;
  function sample(schema, name) {
    if (schema.default !== undefined) return schema.default;
    if (schema.const ?? schema.enum) return schema.const ?? schema.enum[0];
    if (schema.anyOf ?? schema.oneOf) return sample((schema.anyOf ?? schema.oneOf)[0], name);
    switch (schema.format ?? schema.type) {
      case 'object':
        return Object.fromEntries(
          (schema.required ?? []).map((key) => [key, sample(schema.properties[key], key)]),
        );
      case 'array':
        return Array.from({ length: schema.minItems ?? 0 }, () => sample(schema.items, name));
      case 'integer':
      case 'number':
        return Math.abs(schema.minimum) < 1e9 ? schema.minimum + Number(name === 'a') : 100;
      case 'boolean':
        return false;
      case 'uuid':
        return id;
      case 'date':
        return dayOf(later(now, 3 * DAY));
      case 'date-time':
        return later(`${dayOf(later(now, 3 * DAY))}T08:00:00Z`, hours++ * HOUR).toISOString();
      default:
        return TYPED_TEXT[name] ?? (schema.pattern ? `1${hours++ % 10}:00` : 'Sample');
    }
  }
  return sample(z.toJSONSchema(route.input, { io: 'input', unrepresentable: 'any' }), '');
}

const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const SCALARS = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e300,
  '',
  'not-an-id',
  'a\u0000b',
  '\ud800',
  'x'.repeat(3000),
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59-23:59',
  '2027-01-20T10:00:00+23:59',
  asCursor(['a\u0000', 'b']),
  asCursor(1e300),
  asCursor(['2027-01-20T10:00:00+23:59', crypto.randomUUID()]),
];

export const MALFORMED_VALUES = [...SCALARS, {}, [], [null], ['a\u0000b'], [{ a: 1e300, b: 'x' }]];
