import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { UploadQueue } from '../../services/capture/uploadQueue';

/** Runs the upload queue for as long as the caller is mounted. */
export function useUploadQueue(): void {
  const services = useServices();
  useEffect(() => {
    const queue = new UploadQueue(services);
    queue.start();
    return () => queue.stop();
  }, [services]);
}
