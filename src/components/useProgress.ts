import { useCallback, useState } from 'react';

/** A fraction from 0 to 1 that renders once a percent, however often it is reported. */
export function useProgress(): [number, (fraction: number) => void] {
  const [percentage, setPercentage] = useState(0);
  const report = useCallback((fraction: number) => setPercentage(Math.floor(100 * fraction)), []);
  return [percentage / 100, report];
}
