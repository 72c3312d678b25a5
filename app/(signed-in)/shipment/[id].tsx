import type { ReactNode } from "react";
import { ShipmentScreen } from "../../../src/components/shipments/ShipmentScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function ShipmentRoute(): ReactNode {
  const id = useRouteId();
  return <ShipmentScreen key={id} id={id} />;
}
