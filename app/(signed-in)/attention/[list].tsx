import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AttentionListScreen } from "../../../src/components/attention/AttentionListScreen";

export default function AttentionListRoute(): ReactNode {
  const { list } = useLocalSearchParams<{ list: string }>();
  return <AttentionListScreen name={list} />;
}
