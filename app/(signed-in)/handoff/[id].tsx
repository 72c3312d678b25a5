import type { ReactNode } from "react";
import { HandoffScreen } from "../../../src/components/handoff/HandoffScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function HandoffRoute(): ReactNode {
  const id = useRouteId();
  return <HandoffScreen key={id} handoffId={id} />;
}
