import { z } from 'zod';
import { accept, refuse } from '../rules/parsed';
import { tidyLine } from '../rules/text';
import { id, phone, typed } from './fields';
import { nothing, route } from './route';

export const RESEND_SECONDS = 30;

/** Takes the code alone, spaced, or inside the whole pasted text message. */
export const oneTimeCode = typed((text) => {
  const [, first, second] = /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/.exec(tidyLine(text)) ?? [];
  return first && second ? accept(first + second) : refuse('Enter the six digits from the text.');
});

const tokens = z.object({ playerId: id, accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const byRefreshToken = z.object({ refreshToken: z.string().max(200) });

export const authRoutes = {
  sendCode: route('post', '/auth/otp', {
    summary: 'Text a one-time code to a number',
    access: 'public',
    input: z.object({ phone }),
    output: nothing,
  }),
  verify: route('post', '/auth/verify', {
    summary: 'Sign in with a one-time code',
    access: 'public',
    input: z.object({ phone, code: oneTimeCode }),
    output: tokens,
  }),
  refresh: route('post', '/auth/refresh', {
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    input: byRefreshToken,
    output: tokens,
  }),
  signOut: route('post', '/auth/sign-out', {
    summary: 'End a refresh token',
    access: 'public',
    input: byRefreshToken,
    output: nothing,
  }),
};
