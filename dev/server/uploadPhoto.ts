import type { ErrorBody } from '@bwalo/core/api/errors';
import { mediaRoutes } from '@bwalo/core/api/media';

/** Uploads as the app does, and gives the URL. A refusal is thrown with its status and code. */
export async function uploadPhoto(
  server: { url: string },
  account: { tokens: { accessToken: string } },
  bytes: Buffer,
  { fileName = 'photo.jpg', idempotencyKey = '' } = {},
): Promise<string> {
  const body = new FormData();
  body.append('file', new File([new Uint8Array(bytes)], fileName));
  const response = await fetch(server.url + mediaRoutes.upload.path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${account.tokens.accessToken}`,
      'Idempotency-Key': idempotencyKey,
    },
    body,
  });
  const answer: unknown = await response.json();
  if (response.ok) return mediaRoutes.upload.output.parse(answer).url;
  const { message, code } = answer as ErrorBody;
  throw Object.assign(new Error(message), { code, status: response.status });
}
