import type { ReactNode } from "react";
import { NoticeScreen } from "../../../src/components/notices/NoticeScreen";
import { useRouteId } from "../../../src/hooks/useRouteId";

export default function NoticeRoute(): ReactNode {
  const id = useRouteId();
  return <NoticeScreen key={id} id={id} />;
}
