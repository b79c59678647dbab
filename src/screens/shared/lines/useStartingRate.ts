import { useEffect, useEffectEvent, useRef } from 'react';
import { readStartingRateId } from '../../../core/billing/editing';
import { useRead } from '../../../hooks/useRead';

type RateId = string | null;

/** The rate for this customer's new lines. `onSwitch` runs when another customer changes it. */
export function useStartingRate(
  customerId: string | null,
  onSwitch: (from: RateId, to: RateId) => void,
): RateId {
  const rateId = useRead(readStartingRateId, customerId);
  const previous = useRef(rateId);
  const switchRate = useEffectEvent(onSwitch);
  useEffect(() => {
    if (rateId === undefined) return;
    if (previous.current !== undefined && previous.current !== rateId)
      switchRate(previous.current, rateId);
    previous.current = rateId;
  }, [rateId]);
  return rateId ?? null;
}
