import { mediaRoutes } from '@bwalo/core/api/media';
import type { Output } from '@bwalo/core/api/route';
import { thumbnailOf } from '@bwalo/core/rules/photos';
import { MINUTE } from '@bwalo/core/rules/time';
import { Image } from 'expo-image';
import type { Answer, ApiError } from '@/services/http';
import type { Thunk } from '.';
import { uploadChanged } from './uploadsSlice';

type Uploaded = Output<typeof mediaRoutes.upload>;

const FILE_GONE: ApiError = {
  code: 'not_found',
  message: 'A photo is no longer on this phone. Remove it and add it again.',
};

// A refusal, so that the queue doesn't spend the player's bundle on it every few seconds.
const NOT_STORED: ApiError = {
  code: 'conflict',
  message: "We couldn't store a photo. Try again later.",
};

const underWay = new Map<string, Promise<Answer<Uploaded>>>();

const send =
  (uri: string): Thunk<Promise<Answer<Uploaded>>> =>
  async (dispatch, _getState, { http, photoFiles }) => {
    dispatch(uploadChanged({ uri, progress: 0 }));
    const part = await photoFiles.toFormPart(uri);
    if (!part) return { error: FILE_GONE };
    const data = new FormData();
    data.append('file', part);
    const answer = await http.request<Uploaded>({
      method: mediaRoutes.upload.method,
      url: mediaRoutes.upload.path,
      data,
      timeout: 3 * MINUTE,
      onUploadProgress: ({ progress = 0 }) => {
        if (underWay.has(uri)) dispatch(uploadChanged({ uri, progress }));
      },
    });
    // From here on a draft names the photo by its URL, and must show it offline too.
    if (answer.data) void Image.prefetch(thumbnailOf(answer.data.url));
    return answer.error?.code === 'internal' ? { error: NOT_STORED } : answer;
  };

/** Uploads a file once, though a form starts it and the queue then waits for it. */
export const uploadPhoto =
  (uri: string): Thunk<Promise<Answer<Uploaded>>> =>
  async (dispatch, getState) => {
    const url = getState().uploads[uri]?.url;
    if (url) return { data: { url } };
    const sending = underWay.get(uri) ?? dispatch(send(uri));
    underWay.set(uri, sending);
    const answer = await sending;
    underWay.delete(uri);
    dispatch(uploadChanged({ uri, url: answer.data?.url, error: answer.error }));
    return answer;
  };
