import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { formatOf } from '@bwalo/core/rules/photoBytes';
import { MAX_PHOTO_BYTES, PHOTO_FAULTS } from '@bwalo/core/rules/photos';
import type { Request, Response } from 'express';
import multer from 'multer';
import { badField } from '../../runtime/refusal';
import { checkHeader, preparePhoto, tooLarge } from './prepare';

const readForm = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  }).single('file'),
);

const noPhoto = () => badField('file', 'Send one photo, as the multipart field "file".');

function refuseForm(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw tooLarge(PHOTO_FAULTS.tooHeavy);
  }
  const isDiskFault = error instanceof Error && 'syscall' in error;
  throw isDiskFault ? error : noPhoto();
}

/** Judged by the first bytes, so that no other format's decoder ever sees an upload. */
async function checkType(path: string): Promise<void> {
  const start = await buffer(createReadStream(path, { end: 7 }));
  if (!formatOf(start)) throw badField('file', PHOTO_FAULTS.wrongType);
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** Uploads wait on disk and are decoded one at a time, which bounds the server's memory. */
function prepareInTurn(path: string) {
  const prepared = lastInLine.then(() => preparePhoto(path));
  lastInLine = prepared.catch(() => undefined);
  return prepared;
}

/** Turns a multipart request into the upload route's input, with no transaction open meanwhile. */
export async function receivePhoto(request: Request, response: Response) {
  await readForm(request, response).catch(refuseForm);
  if (!request.file) throw noPhoto();
  const { path } = request.file;
  try {
    await checkType(path);
    await checkHeader(path);
    const photo = await prepareInTurn(path);
    // A repeated Idempotency-Key is compared by its input's JSON.
    return { file: { ...photo, toJSON: () => hash('sha256', photo.full) } };
  } finally {
    await rm(path);
  }
}
