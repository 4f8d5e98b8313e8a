import { createContext, use } from 'react';
import type { Device } from './Device';
import type { PushGateway } from './PushGateway';

/** What the entry point hands in. */
export interface Platform {
  device: Device;
  push?: PushGateway;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform needs to be inside App');
  return platform;
}
