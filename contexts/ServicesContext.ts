import { createContext, useContext } from 'react';
import type { DeviceServices } from '../platform';
import type { AppServices } from '../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}
