import type { ReactNode } from "react";
import { Callout } from "../ui/Callout";

export function ChangeWarning({ change }: { change: string }): ReactNode {
  if (!change) return null;
  return (
    <Callout tone="warning" message={`This parcel has changed since you opened it. ${change}`} />
  );
}
