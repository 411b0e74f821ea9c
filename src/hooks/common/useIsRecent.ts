import { useEffect, useState } from 'react';

/** True for `ms` after `occasion` has changed. */
export function useIsRecent(occasion: unknown, ms: number): boolean {
  const [passed, setPassed] = useState(occasion);
  useEffect(() => {
    if (occasion !== passed) {
      const timer = setTimeout(() => setPassed(occasion), ms);
      return () => clearTimeout(timer);
    }
  }, [occasion, passed, ms]);
  return occasion !== passed;
}
