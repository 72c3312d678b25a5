import type { ReactNode } from "react";
import { ParcelScreen } from "../../../src/components/parcels/ParcelScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function ParcelRoute(): ReactNode {
  const id = useRouteId();
  return <ParcelScreen key={id} parcelId={id} />;
}
