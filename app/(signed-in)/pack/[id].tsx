import type { ReactNode } from "react";
import { PackScreen } from "../../../src/components/parcels/PackScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function PackRoute(): ReactNode {
  const id = useRouteId();
  return <PackScreen key={id} parcelId={id} />;
}
