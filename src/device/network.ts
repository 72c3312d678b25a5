import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { Device } from "./device";

function isSame(a: NetworkState, b: NetworkState): boolean {
  return (
    a.type === b.type &&
    a.isConnected === b.isConnected &&
    a.isInternetReachable === b.isInternetReachable
  );
}

function watch(listener: (connected: boolean) => void): () => void {
  let last: NetworkState | null = null;
  let isStopped = false;

  function report(state: NetworkState): void {
    // Android repeats the same state whenever the signal's strength changes.
    if (isStopped || (last && isSame(last, state))) return;
    last = state;

    // Not `isInternetReachable`, which is false on a warehouse network that only reaches our server.
    listener(state.isConnected ?? true);
  }

  // A change that has come in the meantime is newer than this answer.
  function reportFirst(state: NetworkState): void {
    if (!last) report(state);
  }

  const subscription = addNetworkStateListener(report);
  getNetworkStateAsync().then(reportFirst, () => reportFirst({}));

  return () => {
    isStopped = true;
    subscription.remove();
  };
}

export const network: Device["network"] = { fetch: (url, init) => fetch(url, init), watch };
