import { limits } from "@baton/domain";
import { useEffect, useEffectEvent, useState } from "react";
import type { ReportDraft } from "../storage/draft";
import { showFailure } from "../store/toast";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

export type PhotoEditing = {
  isFull: boolean;
  /** Those whose file has gone from the phone. */
  missingIds: string[];
  add: (temporaryUri: string, replacedId?: string) => Promise<void>;
  addFromGallery: () => Promise<void>;
  remove: (id: string) => Promise<void>;
};

export function useReportPhotos(draft: ReportDraft): PhotoEditing {
  const { device, photos } = useServices();
  const { drafts } = useWorkspace();
  const [goneIds, setGoneIds] = useState<string[]>([]);
  const room = limits.photosPerReport - draft.photoIds.length;

  async function changeIds(change: (ids: string[]) => string[]): Promise<void> {
    const { photoIds } = await drafts.latest(draft);

    await drafts.save(draft, { photoIds: change(photoIds).slice(0, limits.photosPerReport) });
    void photos.sweep();
  }

  function add(uri: string, replacedId?: string): Promise<void> {
    return photos.add(uri, id =>
      changeIds(ids =>
        replacedId ? ids.map(old => (old === replacedId ? id : old)) : [...ids, id],
      ),
    );
  }

  async function addAll(uris: string[]): Promise<void> {
    // One at a time, to spare memory. A picture that can't be read doesn't cost the others.
    for (const uri of uris) await add(uri).catch(showFailure);
    await drafts.save(draft, { isPicking: false });
  }

  async function addFromGallery(): Promise<void> {
    // Android may destroy the app behind the picker, and the picks then need a draft to return to.
    await drafts.save(draft, { isPicking: true });
    await addAll(await device.gallery.pick(room));
  }

  const takeUpWhereItWasLeft = useEffectEvent(() => {
    const { photoIds } = draft;

    Promise.all(photoIds.map(device.photos.read))
      .then(files => setGoneIds(photoIds.filter((_, index) => files[index] === null)))
      .catch(showFailure);

    if (draft.isPicking) device.gallery.recoverPicks().then(addAll).catch(showFailure);
  });
  useEffect(() => takeUpWhereItWasLeft(), []);

  return {
    isFull: room <= 0,
    missingIds: goneIds.filter(id => draft.photoIds.includes(id)),
    add,
    addFromGallery,
    remove: id => changeIds(ids => ids.filter(each => each !== id)),
  };
}
