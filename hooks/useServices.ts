import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  invariant(services, 'useServices requires a ServicesContext provider');
  return services;
}
