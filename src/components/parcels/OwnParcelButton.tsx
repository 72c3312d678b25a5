import { router } from "expo-router";
import type { ReactNode } from "react";
import { useOtherParcel } from "../../hooks/useOtherParcel";
import { useWorkspace } from "../../hooks/useWorkspace";
import { onParcel } from "../../outbox/parcel-corrections";
import type { Work } from "../../outbox/work";
import { Button } from "../ui/Button";

/** Resends a packing that lost its parcel to a colleague. Its Mark sent follows it. */
export function OwnParcelButton({ packing }: { packing: Work<"pack_parcel"> }): ReactNode {
  const { submit } = useWorkspace();
  const findOtherParcel = useOtherParcel();

  async function resend(): Promise<void> {
    const other = await findOtherParcel(packing.draft);
    if (!other) return;

    await submit(onParcel(packing, other));
    router.replace(`/parcel/${other.subjectId}`);
  }

  return <Button look="main" label="Make these their own parcel" onPress={resend} />;
}
