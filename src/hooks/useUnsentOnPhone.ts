import { useEffect, useState } from "react";
import { isUnsent } from "../outbox/item";
import { readEveryonesProgress } from "../outbox/outbox-disk";
import { showFailure } from "../store/toast";

/** How many items wait on this phone, whoever they belong to. */
export function useUnsentOnPhone(): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    readEveryonesProgress().then(
      items => setCount(items.filter(item => item === null || isUnsent(item)).length),
      showFailure,
    );
  }, []);

  return count;
}
