import type { ReactNode } from "react";
import { DamageScreen } from "../../../src/components/damage/DamageScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function DamageRoute(): ReactNode {
  const id = useRouteId();
  return <DamageScreen key={id} shipmentId={id} />;
}
