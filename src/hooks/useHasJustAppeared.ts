import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 350;

/** True for as long as a tap could be the second half of the double tap that led here. */
export function useHasJustAppeared(): boolean {
  const [isNew, setIsNew] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isNew;
}
