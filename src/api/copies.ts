import {
  fleetSchema,
  packingListsSchema,
  parcelsSchema,
  type Fleet,
  type PackingLists,
  type Parcels,
} from "@baton/domain";
import type { QueryClient } from "@tanstack/react-query";
import type { ZodType } from "zod";
import type { Device } from "../device/device";
import { ignore } from "../lib/errors";
import { CACHE_FORMAT } from "./cache";
import type { Api, WithEtag } from "./client";
import type { QueryOf } from "./query";

/** The large answers. They are kept in files, so that they never crowd out unsent work. */
export type Copies = {
  fleet: QueryOf<WithEtag<Fleet>>;
  packingLists: QueryOf<WithEtag<PackingLists>>;
  parcels: QueryOf<WithEtag<Parcels>>;
};

type Context = {
  api: Api;
  queryClient: QueryClient;
  files: Device["files"];
  userId: string;
  ended: AbortSignal;
};

function copyOf<T>(context: Context, resource: string, schema: ZodType<T>): QueryOf<WithEtag<T>> {
  const { api, queryClient, files, userId, ended } = context;
  const queryKey = [resource];
  const copyFile = `${resource}-${CACHE_FORMAT}-${userId}.json`;
  // The time has a file of its own, so that an unchanged copy is not written again.
  const timeFile = `checked-${copyFile}`;

  async function restore(): Promise<void> {
    const [text, time] = await Promise.all([files.read(copyFile), files.read(timeFile)]);
    if (text === null || time === null) return;

    queryClient.setQueryData(queryKey, JSON.parse(text), { updatedAt: Number(time) });
  }

  async function store(name: string, text: string): Promise<void> {
    if (!ended.aborted) await files.write(name, text);
  }

  let onDisk: WithEtag<T> | undefined;

  async function keep(copy: WithEtag<T>): Promise<void> {
    if (copy !== onDisk) await store(copyFile, JSON.stringify(copy));
    onDisk = copy;
    await store(timeFile, String(Date.now()));
  }

  const restored = restore().then(() => {
    onDisk = queryClient.getQueryData(queryKey);
  }, ignore);

  return {
    queryKey,
    staleTime: 60_000,
    structuralSharing: false,
    async queryFn() {
      await restored;

      const held = queryClient.getQueryData<WithEtag<T>>(queryKey);
      const copy = await api.getIfChanged(`/${resource}`, schema, held);

      await keep(copy).catch(ignore);
      return copy;
    },
  };
}

export function openCopies(context: Context): Copies {
  return {
    fleet: copyOf(context, "fleet", fleetSchema),
    packingLists: copyOf(context, "packing-lists", packingListsSchema),
    parcels: copyOf(context, "parcels", parcelsSchema),
  };
}
