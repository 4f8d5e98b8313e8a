import type { ApiError } from '@/services/http';

/** Server data as a screen sees it. With neither data nor an error, it is loading. */
export interface Remote<T> {
  data: T | undefined;
  error?: ApiError;
  refresh: () => Promise<void>;
}

export interface RemoteList<Item> extends Remote<Item[]> {
  hasMore?: boolean;
  loadMore?: () => void;
}
