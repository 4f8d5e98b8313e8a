import { z } from 'zod';
import { oneTimeCode } from './auth';
import { club } from './clubs';
import { city, id, level, personName, phone } from './fields';
import { balances } from './payments';
import { nothing, route } from './route';

export const gender = z.enum(['male', 'female'], 'Choose a gender.');
export const side = z.enum(['left', 'right', 'both'], 'Choose a side.');
export type Gender = z.infer<typeof gender>;
export type Side = z.infer<typeof side>;

export const BIRTH_YEAR_MESSAGE = 'Enter the year you were born, like 1994.';

export const profileInput = z.object({
  name: personName,
  birthYear: z.int(BIRTH_YEAR_MESSAGE).min(1900).max(2999),
  gender,
  city,
  side,
  clubId: id.nullish(),
  /** Ignored once the player has a confirmed match. */
  level,
});

const me = z.object({
  id,
  /** False until profile setup, and until then the profile's fields are empty. */
  hasProfile: z.boolean(),
  name: z.string(),
  rating: z.number(),
  ratingMatches: z.int(),
  phone: z.string(),
  wallet: z.string(),
  birthYear: z.int().nullable(),
  gender: gender.nullable(),
  city: city.nullable(),
  side: side.nullable(),
  club: club.nullable(),
  adminOfClubs: z.array(club),
});
export type Me = z.infer<typeof me>;

export const meRoutes = {
  get: route('get', '/me', {
    summary: 'The signed-in player',
    access: 'account',
    input: nothing,
    output: me,
  }),
  saveProfile: route('put', '/me', {
    summary: 'Set up or edit the profile',
    access: 'account',
    input: profileInput,
    output: me,
  }),
  deletion: route('get', '/me/deletion', {
    summary: 'The balances that deleting the account would waive, and what stands in its way',
    access: 'account',
    input: nothing,
    output: balances.extend({ obstacles: z.array(z.string()) }),
  }),
  remove: route('delete', '/me', {
    summary: 'Delete the account',
    access: 'account',
    input: nothing,
    output: nothing,
  }),
  sendWalletCode: route('post', '/me/wallet/code', {
    summary: 'Text a code to a number that is to become the wallet',
    input: z.object({ phone }),
    output: nothing,
  }),
  setWallet: route('put', '/me/wallet', {
    summary: 'Change the wallet. The sign-in number needs no code',
    input: z.object({ phone, code: oneTimeCode.optional() }),
    output: me,
  }),
};
