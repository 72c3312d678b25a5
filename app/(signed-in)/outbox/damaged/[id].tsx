import type { ReactNode } from "react";
import { DamagedWorkScreen } from "../../../../src/components/outbox/DamagedWorkScreen";
import { useRouteId } from "../../../../src/hooks/useRouteId";

export default function DamagedWorkRoute(): ReactNode {
  const id = useRouteId();
  return <DamagedWorkScreen key={id} clientId={id} />;
}
