import { useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when `isInvalid` changes, and with false if an invalid field unmounts. */
export function useValidityReport(
  isInvalid: boolean,
  onChange?: (isInvalid: boolean) => void,
): void {
  const reportValidity = useEffectEvent((value: boolean) => onChange?.(value));
  useEffect(() => {
    if (!isInvalid) {
      return;
    }
    reportValidity(true);
    return () => reportValidity(false);
  }, [isInvalid]);
}
