import type { ReactNode } from "react";
import { ReceiveScreen } from "../../../src/components/receiving/ReceiveScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function ReceiveRoute(): ReactNode {
  const id = useRouteId();
  return <ReceiveScreen key={id} shipmentId={id} />;
}
