import { useEffect, useRef, useState } from 'react';
import { mayAsk, type Entitlement, type PlanId } from '../../contract/billing';
import {
  BillingError,
  type BillingFailure,
} from '../services/billing/billingService';
import { useOnForeground } from './useOnForeground';
import { useActions, useRuntime } from './useRuntime';

type Progress = 'idle' | 'waiting' | 'checking' | 'restored' | BillingFailure;

/** Runs one purchase, restore or portal visit at a time, and takes in its result. */
export function useBillingAction() {
  const { billing } = useRuntime();
  const { accept } = useActions('plan');
  const [progress, setProgress] = useState<Progress>('idle');
  const underWay = useRef<AbortController | null>(null);

  const showChecking = () =>
    setProgress(shown => (shown === 'waiting' ? 'checking' : shown));

  useOnForeground(showChecking);
  useEffect(() => () => underWay.current?.abort(), []);

  async function run(
    call: (stopWaiting: AbortSignal) => Promise<Entitlement>,
    whenEntitled: Progress = 'idle',
  ) {
    if (underWay.current) {
      return;
    }
    underWay.current = new AbortController();
    setProgress('waiting');
    try {
      const entitlement = await call(underWay.current.signal);
      accept(entitlement);
      setProgress(mayAsk(entitlement) ? whenEntitled : 'idle');
    } catch (error) {
      setProgress(error instanceof BillingError ? error.kind : 'unavailable');
    } finally {
      underWay.current = null;
    }
  }

  function stopWaiting() {
    showChecking();
    underWay.current?.abort();
  }

  return {
    progress,
    isBusy: progress === 'waiting' || progress === 'checking',
    purchase: (plan: PlanId) => run(signal => billing.purchase(plan, signal)),
    restore: () => run(signal => billing.restore(signal), 'restored'),
    manage: () => run(signal => billing.manage(signal)),
    stopWaiting,
  };
}

export type BillingAction = ReturnType<typeof useBillingAction>;
