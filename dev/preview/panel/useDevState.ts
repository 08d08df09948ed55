import { useCallback, useEffect, useState } from 'react';
import { RECORD_KEYS } from '../../../src/db/recordKeys';
import type { DevState } from '../../server/devContract';
import { phoneStorage } from '../device/storage';

const REFRESH_MS = 1000;

/** Null until the app has made its install id. */
async function callAsInstall(route: string, change?: object) {
  const installId = await phoneStorage.getItem(RECORD_KEYS.installId);
  if (!installId) {
    return null;
  }
  const response = await fetch(`/dev/${route}`, {
    method: change ? 'PUT' : 'GET',
    headers: {
      Authorization: `Install ${installId}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(change),
  });
  if (!response.ok) {
    throw new Error(`/dev/${route} answered ${response.status}`);
  }
  return (await response.json()) as DevState;
}

/** The server's side of this install, which asks and checkouts also change. */
export function useDevState() {
  const [state, setState] = useState<DevState | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const call = useCallback(async (route: string, change?: object) => {
    try {
      setState(await callAsInstall(route, change));
      setFailure(null);
    } catch (error) {
      setFailure((error as Error).message);
    }
  }, []);

  useEffect(() => {
    const refresh = () => document.hidden || call('state');
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [call]);

  return { state, failure, change: call };
}
