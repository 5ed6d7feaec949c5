import { createContext, useContext } from 'react';
import type { Views } from '@/services/Views';
import type { Toolkit } from '@/store/thunk';

export const ServicesContext = createContext<(Toolkit & Views) | null>(null);

export function useServices(): Toolkit & Views {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices is only for components inside App');
  return services;
}
