import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ComposeScreen } from "../../src/components/notices/ComposeScreen";

export default function ComposeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ComposeScreen noticeId={id} />;
}
