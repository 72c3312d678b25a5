/** A value as an earlier format stored it. Today's types don't describe it. */
export type OldValue = Record<string, unknown>;

/** A draft, one of its rows, an outbox item's progress, or its work. */
export type Shape = "draft" | "row" | "progress" | "work";

type Migration = Partial<Record<Shape, (old: OldValue) => OldValue>>;

const nameServerDrafts: Migration = {
  draft(old) {
    if (old.kind !== "handoff" && old.kind !== "parcel") return old;

    // Format 1 showed that a draft had none on the server by giving it one id twice.
    return { ...old, serverDraftId: old.id === old.subjectId ? null : old.subjectId };
  },
};

const nameSentSerials: Migration = {
  work(old) {
    if (old.kind !== "send_parcel") return old;

    // Without its serials, the request would send whatever the parcel holds when it arrives.
    return { ...old, payload: { ...(old.payload as OldValue), serials: old.serials } };
  },
};

/** The first takes format 1 to format 2, and so on. Add to the end, and never edit a released one. */
const migrations: Migration[] = [nameServerDrafts, nameSentSerials];

export const FORMAT = migrations.length + 1;

function applyMigration(migration: Migration, shape: Shape, old: OldValue): OldValue {
  const value = migration[shape]?.(old) ?? old;
  if (shape !== "work" || !value.draft) return value;

  // Work holds the draft that it began as.
  return { ...value, draft: applyMigration(migration, "draft", value.draft as OldValue) };
}

/** Brings a value that was stored in `format` up to today's. */
export function migrate<Value>(shape: Shape, old: OldValue, format: number): Value {
  const pending = migrations.slice(format - 1);
  return pending.reduce(
    (value, migration) => applyMigration(migration, shape, value),
    old,
  ) as Value;
}
