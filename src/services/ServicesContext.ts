import { createContext, use } from 'react';

import type { ClipboardWriter } from './clipboard';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device. */
export interface Services {
  storage: KeyValueStorage;
  clipboard: ClipboardWriter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
