import type { Attention } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { attentionQuery } from "../api/attention";
import type { QueryResult } from "../api/query";
import type { ListSources } from "../views/attention/attention-lists";
import { examineFleet } from "../views/attention/fleet-findings";
import { useDirectory } from "./useDirectory";
import { useFleet } from "./useFleet";
import { useLocalDay } from "./useLocalDay";
import { useWorkspace } from "./useWorkspace";

type AttentionState = {
  sources: ListSources;
  queries: { attention: QueryResult<Attention>; fleet: QueryResult<unknown> };
};

export function useAttention(): AttentionState {
  const { api, copies } = useWorkspace();
  const queries = { attention: useQuery(attentionQuery(api)), fleet: useQuery(copies.fleet) };
  const fleet = useFleet();
  const today = useLocalDay();
  const findingsOf = examineFleet(fleet, useDirectory().data, today);

  return { queries, sources: { attention: queries.attention.data, fleet, findingsOf, today } };
}
