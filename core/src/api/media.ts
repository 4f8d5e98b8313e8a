import { z } from 'zod';
import { isUploaded } from '../rules/photos';
import { route } from './route';

export const MAX_PHOTOS = 4;

/** A URL that `POST /media` gave. */
export const photoUrl = z.string().max(400).refine(isUploaded, 'Upload the photo to Bwalo first.');

export const photoUrls = z.array(photoUrl).max(MAX_PHOTOS, `Add at most ${MAX_PHOTOS} photos.`);

export const mediaRoutes = {
  upload: route('post', '/media', {
    summary: 'Upload a JPEG or PNG of up to 8 MB. Its URL is unguessable and needs no token',
    input: z.object({ file: z.custom<object>(Boolean).meta({ type: 'string', format: 'binary' }) }),
    output: z.object({ url: z.string() }),
  }),
};
