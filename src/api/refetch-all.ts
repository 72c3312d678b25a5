import type { User } from "@baton/domain";
import type { QueryClient } from "@tanstack/react-query";
import { fetchOwnAccount } from "./auth";
import type { Api } from "./client";
import type { Copies } from "./copies";
import { directoryQuery } from "./directory";
import { noticesQuery } from "./notices";
import { tasksQuery } from "./tasks";

type Context = {
  api: Api;
  queryClient: QueryClient;
  copies: Copies;
  onAccount: (user: User) => void;
};

/** Refetches what is on screen. Resolves only if all that offline work needs has arrived too. */
export async function refetchAll({ api, queryClient, copies, onAccount }: Context): Promise<void> {
  async function fetchForRole(): Promise<void> {
    const user = await fetchOwnAccount(api);
    onAccount(user);
    if (user.role !== "keeper") return;

    await Promise.all([
      queryClient.fetchQuery(copies.packingLists),
      queryClient.fetchQuery(copies.parcels),
    ]);
  }

  await Promise.all([
    queryClient.invalidateQueries({}, { cancelRefetch: false }),
    queryClient.fetchQuery(tasksQuery(api)),
    queryClient.fetchQuery(noticesQuery(api)),
    queryClient.fetchQuery(directoryQuery(api)),
    queryClient.fetchQuery(copies.fleet),
    fetchForRole(),
  ]);
}
