import { useEffect, useState } from "react";

const REACTION_TIME_MS = 350;

/** A question can open unasked. For this long, a tap was meant for what it has covered. */
export function useHasJustAppeared(): boolean {
  const [isNew, setIsNew] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), REACTION_TIME_MS);
    return () => clearTimeout(timer);
  }, []);

  return isNew;
}
