import { useEffect, useState } from 'react';
import { loadEntitlement } from './entitlementStore';
import { loadSettings } from './settingsStore';
import { loadWeddings } from './weddingsStore';

/** What the first screen needs. */
const LOADS: (() => Promise<void>)[] = [loadSettings, loadEntitlement, loadWeddings];

/** Background work, started after the loads. Each returns the function that stops it. */
const SERVICES: (() => () => void)[] = [];

/** Loads the stores and starts the background work. True once the app can be shown. */
export function useAppStart(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void Promise.all(LOADS.map((load) => load())).then(() => setIsLoaded(true));
  }, []);
  useEffect(() => {
    const stops = isLoaded ? SERVICES.map((start) => start()) : [];
    return () => stops.forEach((stop) => stop());
  }, [isLoaded]);
  return isLoaded;
}
