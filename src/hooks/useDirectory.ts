import type { Directory } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { directoryQuery } from "../api/directory";
import type { QueryResult } from "../api/query";
import { useWorkspace } from "./useWorkspace";

export function useDirectory(): QueryResult<Directory> {
  return useQuery(directoryQuery(useWorkspace().api));
}
