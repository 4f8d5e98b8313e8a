import type { Middleware } from '@reduxjs/toolkit';
import type { Device } from '@/services/Device';
import { accountForgotten } from './appSlice';
import { photosToUpload } from './queuedPhotos';
import type { State } from './reducer';

/** Deletes the photos that nothing unsent names, when no form is open: at start, sign-in and out. */
export const tidyPhotoFiles =
  ({ photoFiles }: Device): Middleware<object, State> =>
  (store) =>
  (next) =>
  (action) => {
    const { playerId } = store.getState().app;
    const result = next(action);
    const { app, queue, postDraft } = store.getState();
    if (app.playerId !== playerId || accountForgotten.match(action)) {
      const unsent = [postDraft.draft ?? {}, ...queue.writes.map(({ input }) => input)];
      photoFiles.deleteAllBut(unsent.flatMap(photosToUpload));
    }
    return result;
  };
