import { z } from "zod";

import { apiUrl } from "./address";

const groupSchema = z.object({
  title: z.string(),
  labels: z.array(z.object({ text: z.string(), caption: z.string() })),
});

export type LabelGroup = z.infer<typeof groupSchema>;

/** Ignores the signal switch: a box can be scanned in a basement. */
export async function fetchLabels(): Promise<LabelGroup[]> {
  const response = await fetch(`${apiUrl}/dev/labels.json`);

  return z.object({ groups: z.array(groupSchema) }).parse(await response.json()).groups;
}
