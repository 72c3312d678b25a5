import type { User } from "@baton/domain";
import type { QueryClient } from "@tanstack/react-query";
import { openCache } from "../api/cache";
import { createApi, type Api } from "../api/client";
import { openCopies, type Copies } from "../api/copies";
import type { Device } from "../device/device";
import { ignore } from "../lib/errors";
import { openOutbox, type Outbox } from "../outbox/outbox";
import { stepsAfterCorrection } from "../outbox/parcel-corrections";
import { createSender } from "../outbox/sender";
import type { Work } from "../outbox/work";
import { closeDraft } from "./close-draft";
import type { Connection } from "./connection";
import { discardWork } from "./discard-work";
import { openDrafts, type Drafts } from "./drafts";
import type { Photos } from "./photos";
import { createRefresher, type Refresher } from "./refresher";

/** All that belongs to one sign-in. The next user of the phone gets their own, and shares nothing. */
export type Workspace = Refresher & {
  api: Api;
  queryClient: QueryClient;
  copies: Copies;
  drafts: Drafts;
  outbox: Outbox;
  /** Queues work for the server. Resolves once it is safe on this phone. */
  submit: (work: Work) => Promise<void>;
  /** Deletes a draft, or stuck work, or both when the one was reopened from the other. */
  discard: (clientId: string) => Promise<void>;
  /** Sends what can be sent. Never rejects. */
  flush: () => Promise<void>;
};

export type PhoneServices = { device: Device; connection: Connection; photos: Photos };

type SignIn = {
  user: User;
  token: string;
  ended: AbortSignal;
  onRejected: () => void;
  onAccount: (user: User) => void;
};

export async function openWorkspace(phone: PhoneServices, signIn: SignIn): Promise<Workspace> {
  const { device, connection, photos } = phone;
  const { user, ended, onAccount } = signIn;

  const api = createApi(device, connection.noteContact, { ...signIn, onGoodReply: () => wake() });
  const [drafts, outbox, { queryClient, storeNow }] = await Promise.all([
    openDrafts(user.id),
    openOutbox(user.id),
    openCache(user.id, device.files, ended),
  ]);
  const copies = openCopies({ api, queryClient, files: device.files, userId: user.id, ended });
  const refresher = createRefresher({
    api,
    queryClient,
    copies,
    drafts,
    outbox,
    user,
    onAccount,
    storeCache: storeNow,
  });

  const { flush, wake } = createSender({
    api,
    outbox,
    device,
    ended,
    onAnswered() {
      void photos.sweep();
      void refresher.refresh();
    },
  });

  async function submit(work: Work): Promise<void> {
    // These go first, while the refused item still holds them back.
    for (const step of stepsAfterCorrection(work, outbox.items())) await outbox.amend(step);

    await outbox.enqueue(work);
    await closeDraft(drafts, work.payload.clientId).finally(() => void flush());
  }

  async function discard(clientId: string): Promise<void> {
    await discardWork(drafts, outbox, clientId);
    void photos.sweep();
    void flush();
  }

  // The app may have been killed between queuing an item and closing its draft.
  for (const { clientId, state } of outbox.items()) {
    if (state !== "refused" && drafts.find(clientId)) {
      await closeDraft(drafts, clientId).catch(ignore);
    }
  }
  void photos.sweep();

  return { api, queryClient, copies, drafts, outbox, submit, discard, flush, ...refresher };
}
