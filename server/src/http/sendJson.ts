import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const WORTH_COMPRESSING = 1000;

/** An answer is a few kilobytes, which gzip at once in less time than a stream takes to set up. */
export function sendJson(request: Request, response: Response, json: string): void {
  const isCompressed = json.length > WORTH_COMPRESSING && !!request.acceptsEncodings('gzip');
  if (isCompressed) response.setHeader('Content-Encoding', 'gzip');
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Vary', 'Accept-Encoding')
    .send(isCompressed ? gzipSync(json, { level: 1 }) : Buffer.from(json));
}
