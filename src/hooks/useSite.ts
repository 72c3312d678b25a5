import type { Site } from "@baton/domain";
import { useDirectory } from "./useDirectory";

export function useSite(id: string | undefined): Site | undefined {
  return useDirectory().data?.sites.find(site => site.id === id);
}
