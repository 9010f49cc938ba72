import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const services = useServices();
  useEffect(() => services.acquireWakeLock(), [services]);
}
