import type { Topic } from '@bwalo/core/api/live';
import type { Thunk } from '.';
import { api } from './api';

const GATHER_MS = 60;
const stale = new Set<Topic>();

/** Refetches what is on screen. A write's answer and its socket event come together and cost one. */
export const markStale =
  (topics: readonly Topic[]): Thunk =>
  (dispatch) => {
    if (stale.size === 0) {
      setTimeout(() => {
        dispatch(api.util.invalidateTags([...stale]));
        stale.clear();
      }, GATHER_MS);
    }
    for (const topic of topics) stale.add(topic);
  };
