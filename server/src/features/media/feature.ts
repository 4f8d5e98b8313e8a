import { mediaRoutes } from '@bwalo/core/api/media';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { deletingAccount } from '../players/hooks';
import { serveFiles } from './files';
import { Photo } from './Photo';
import { deleteUploadsOf, savePhoto, sweepPhotos } from './photos';
import type { PreparedPhoto } from './prepare';
import { receivePhoto } from './receive';

export const media: Feature = {
  entities: [Photo],
  endpoints: [
    endpoint(mediaRoutes.upload, (tx, { file }) => savePhoto(tx, file as PreparedPhoto), {
      readBody: receivePhoto,
    }),
  ],
  pages: serveFiles,
  listeners: [deletingAccount.on(deleteUploadsOf)],
  dueJobs: { sweepPhotos },
};
