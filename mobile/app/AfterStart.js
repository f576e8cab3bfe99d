/** Mounts what runs beside the screens, once the first of them has been drawn. */
import { useEffect, useState } from 'react';
import { whenStarted } from '@/services/device/start';

export function AfterStart({ children }) {
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => {
    whenStarted().then(() => setStarted(true));
  }, []);
  return hasStarted && children;
}
