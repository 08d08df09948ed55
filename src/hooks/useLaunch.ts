import { useEffect, useState } from 'react';
import type { Language } from '../../contract/guide';
import {
  createRuntime,
  type Runtime,
  type RuntimeInputs,
} from '../store/runtime';

/** Reads what the phone has saved, and keeps the runtime going while mounted. */
export function useLaunch(
  { device, apiUrl, createBilling }: RuntimeInputs,
  language: Language,
) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) {
      createRuntime({ device, apiUrl, createBilling }, language).then(
        setRuntime,
        () => setFailed(true),
      );
    }
  }, [device, apiUrl, createBilling, language, failed]);

  useEffect(() => runtime?.start(), [runtime]);

  return { runtime, failed, retry: () => setFailed(false) };
}
