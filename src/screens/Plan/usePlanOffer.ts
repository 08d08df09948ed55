import { useEffect, useState } from 'react';
import type { PlanOffer } from '../../../contract/billing';
import { useActions, useOnline, useRuntime } from '../../hooks/useRuntime';

/** Loads the prices, and again whenever the connection comes back. */
export function usePlanOffer() {
  const { billing } = useRuntime();
  const { accept } = useActions('plan');
  const online = useOnline();
  const [offer, setOffer] = useState<PlanOffer | 'loading' | 'unavailable'>(
    'loading',
  );
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    billing.getPlans().then(
      loaded => {
        if (wanted) {
          accept(loaded.entitlement);
          setOffer(loaded);
        }
      },
      () => wanted && setOffer('unavailable'),
    );
    return () => {
      wanted = false;
    };
  }, [accept, billing, online, attempt]);

  function reload() {
    setOffer('loading');
    setAttempt(attempt + 1);
  }

  return { offer, reload };
}
