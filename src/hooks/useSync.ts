import { useEffect } from "react";
import { useStore } from "zustand";
import { useOnForeground } from "./useOnForeground";
import { usePolling } from "./usePolling";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

/** Sends and refreshes at launch, on return to the app and when the connection comes back. */
export function useSync(): void {
  const { device, connection } = useServices();
  const { outbox, flush, refresh } = useWorkspace();

  usePolling();
  useOnForeground(() => {
    void flush();
    void refresh();
  });

  useEffect(() => {
    // The first report is the launch. It tries even when told "no signal", as that can be wrong.
    return device.network.watch(isConnected => {
      if (!isConnected) connection.noteContact(null);
      void flush();
      void refresh();
    });
  }, [device, connection, flush, refresh]);

  const isWorkWaiting = useStore(outbox.state, ({ items }) =>
    items.some(item => item.state === "queued" && item.attempts > 0),
  );

  // Permission to notify is asked for only once work has had to wait.
  useEffect(() => {
    if (isWorkWaiting) void device.notifications.requestPermission();
  }, [isWorkWaiting, device]);
}
