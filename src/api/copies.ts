import {
  countsSchema,
  fleetSchema,
  packingListsSchema,
  parcelsSchema,
  type Counts,
  type Directory,
  type Fleet,
  type Notice,
  type PackingLists,
  type Parcels,
  type Role,
  type RunningLoans,
  type TasksReply,
} from "@baton/domain";
import { queryOptions, type QueryClient, type UseQueryOptions } from "@tanstack/react-query";
import type { ZodType } from "zod";
import { ignore } from "../lib/errors";
import type { Api, WithEtag } from "./client";
import { copyFile, type CopyFile, type FileContext } from "./copy-files";
import { directoryQuery } from "./directory";
import { applyFleetReply, copyOfWhole, type FleetCopy } from "./fleet-copy";
import { runningLoansQuery } from "./loans";
import { noticesQuery } from "./notices";
import { tasksQuery } from "./tasks";

/** The answers that the phone keeps for use without signal. The large ones have their own files. */
export type Copies = {
  tasks: UseQueryOptions<TasksReply>;
  notices: UseQueryOptions<{ notices: Notice[] }>;
  directory: UseQueryOptions<Directory>;
  runningLoans: UseQueryOptions<RunningLoans>;
  fleet: UseQueryOptions<FleetCopy>;
  counts: UseQueryOptions<WithEtag<Counts>>;
  packingLists: UseQueryOptions<WithEtag<PackingLists>>;
  parcels: UseQueryOptions<WithEtag<Parcels>>;
};

export type CopyName = keyof Copies;

export function copiesOf(role: Role): CopyName[] {
  const everyones: CopyName[] = [
    "tasks",
    "notices",
    "directory",
    "runningLoans",
    "fleet",
    "counts",
  ];
  return role === "keeper" ? [...everyones, "packingLists", "parcels"] : everyones;
}

type Context = FileContext & { api: Api; queryClient: QueryClient };

type Source<Copy> = CopyFile<Copy> & { name: string; fetch: (held?: Copy) => Promise<Copy> };

function wholeAnswer<T>(context: Context, name: string, schema: ZodType<T>): Source<WithEtag<T>> {
  return {
    ...copyFile(context, name),
    name,
    fetch: held => context.api.getIfChanged(`/${name}`, schema, held),
  };
}

function fleetByChanges(context: Context): Source<FleetCopy> {
  const baseFile = copyFile<Fleet>(context, "fleet");
  const changesFile = copyFile<FleetCopy["changes"]>(context, "fleet-changes");

  return {
    name: "fleet",

    async fetch(held) {
      const path = held ? `/fleet?since=${encodeURIComponent(held.changes.cursor)}` : "/fleet";
      const { value } = await context.api.getIfChanged(path, fleetSchema);

      return applyFleetReply(held, value);
    },

    async read() {
      const [base, changes] = await Promise.all([baseFile.read(), changesFile.read()]);
      if (!base) return undefined;

      // The app may have been killed after writing a new base, and before writing its changes.
      return changes?.baseCursor === base.cursor ? { base, changes } : copyOfWhole(base);
    },

    async write({ base, changes }) {
      await baseFile.write(base);
      await changesFile.write(changes);
    },
  };
}

function copyQuery<Copy>(context: Context, source: Source<Copy>): UseQueryOptions<Copy> {
  const { queryClient } = context;
  const queryKey = [source.name];
  // The time has a file of its own, so that an unchanged copy is not written again.
  const timeFile = copyFile<number>(context, `checked-${source.name}`);

  async function restore(): Promise<void> {
    const [copy, updatedAt] = await Promise.all([source.read(), timeFile.read()]);
    if (copy && updatedAt) queryClient.setQueryData<Copy>(queryKey, copy, { updatedAt });
  }

  async function store(copy: Copy): Promise<void> {
    await source.write(copy);
    await timeFile.write(Date.now());
  }

  const restored = restore().catch(ignore);

  return queryOptions<Copy>({
    queryKey,
    staleTime: 60_000,
    structuralSharing: false,
    async queryFn() {
      await restored;

      const copy = await source.fetch(queryClient.getQueryData<Copy>(queryKey));
      await store(copy).catch(ignore);
      return copy;
    },
  });
}

export function openCopies(context: Context): Copies {
  return {
    tasks: tasksQuery(context.api),
    notices: noticesQuery(context.api),
    directory: directoryQuery(context.api),
    runningLoans: runningLoansQuery(context.api),
    fleet: copyQuery(context, fleetByChanges(context)),
    counts: copyQuery(context, wholeAnswer(context, "counts", countsSchema)),
    packingLists: copyQuery(context, wholeAnswer(context, "packing-lists", packingListsSchema)),
    parcels: copyQuery(context, wholeAnswer(context, "parcels", parcelsSchema)),
  };
}
