import { useEffect } from "react";

import { useSwitches } from "./switches";

export function useCameraFailure(onFailure: () => void): void {
  const broken = useSwitches(switches => switches.camera === "broken");

  useEffect(() => {
    if (broken) onFailure();
  }, [broken, onFailure]);
}
