import type { ReactNode } from "react";
import { RefusedScreen } from "../../../src/components/outbox/RefusedScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function RefusedRoute(): ReactNode {
  const id = useRouteId();
  return <RefusedScreen key={id} clientId={id} />;
}
