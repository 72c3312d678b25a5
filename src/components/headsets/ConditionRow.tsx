import type { Item } from "@baton/domain";
import type { ReactNode } from "react";
import { conditionWords } from "../../views/wording";
import { HeadsetRow } from "./HeadsetRow";

/** A scanned headset with its condition, to be read and not tapped. */
export function ConditionRow({ item: { serial, condition } }: { item: Item }): ReactNode {
  return <HeadsetRow serial={serial} pill={conditionWords[condition]} onPress={null} />;
}
