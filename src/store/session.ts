import type { User, VerifyReply } from "@baton/domain";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { revokeToken } from "../api/auth";
import { createApi } from "../api/client";
import { ignore, messageOf } from "../lib/errors";
import { readStored, removeStored, writeStored } from "../storage/disk";
import { openWorkspace, type PhoneServices, type Workspace } from "./workspace";

// The keychain can outlive a reinstall, so a token counts only while this is stored beside it.
const USER_KEY = "user";

export type SignedIn = { user: User; workspace: Workspace };

type SessionState =
  | { status: "opening" }
  | { status: "unreadable"; reason: string }
  | { status: "signed_out"; wasRejected: boolean }
  | ({ status: "signed_in"; token: string; abortController: AbortController } & SignedIn);

export type Session = {
  state: StoreApi<SessionState>;
  /** Reads who is signed in, unless that is known already. */
  restore: () => Promise<void>;
  signIn: (reply: VerifyReply) => Promise<void>;
  signOut: () => Promise<void>;
};

export function createSession(phone: PhoneServices): Session {
  const { device, connection } = phone;
  const state = createStore<SessionState>(() => ({ status: "opening" }));
  const mutex = new Mutex();

  function updateAccount(user: User): void {
    const now = state.getState();
    if (now.status !== "signed_in" || now.user.id !== user.id || shallow(now.user, user)) return;

    state.setState({ ...now, user });
    writeStored(USER_KEY, user).catch(ignore);
  }

  async function begin({ user, token }: VerifyReply): Promise<void> {
    const abortController = new AbortController();

    const workspace = await openWorkspace(phone, {
      user,
      token,
      ended: abortController.signal,
      onAccount: updateAccount,
      onRejected: () => void mutex.runExclusive(() => end(abortController, { wasRejected: true })),
    });

    state.setState({ status: "signed_in", user, token, abortController, workspace }, true);
  }

  /** Clears the token and every cache. Drafts and the outbox stay for their owner. */
  async function forget(how: { wasRejected: boolean }): Promise<void> {
    await Promise.allSettled([
      removeStored([USER_KEY]),
      device.keychain.remove(),
      device.files.clear(),
    ]);
    state.setState({ status: "signed_out", ...how }, true);
  }

  async function end(
    abortController: AbortController,
    how: { wasRejected: boolean },
  ): Promise<void> {
    if (abortController.signal.aborted) return;

    abortController.abort();
    await forget(how);
  }

  async function restore(): Promise<void> {
    const { status } = state.getState();
    if (status !== "opening" && status !== "unreadable") return;

    try {
      await connection.restore();
      const [user, token] = await Promise.all([readStored<User>(USER_KEY), device.keychain.read()]);

      if (user && token) await begin({ user, token });
      else state.setState({ status: "signed_out", wasRejected: false }, true);
    } catch (error) {
      state.setState({ status: "unreadable", reason: messageOf(error) }, true);
    }
  }

  async function signIn(reply: VerifyReply): Promise<void> {
    // A user stored beside someone else's token would send their work under that name.
    await removeStored([USER_KEY]);
    await device.keychain.write(reply.token);
    await writeStored(USER_KEY, reply.user);
    await begin(reply);
  }

  async function signOut(): Promise<void> {
    const now = state.getState();
    if (now.status !== "signed_in") return forget({ wasRejected: false });

    // Signing out must work without signal, so the server is told but not waited for.
    const lastCall = { token: now.token, ended: new AbortController().signal, onRejected: ignore };
    revokeToken(createApi(device, ignore, lastCall)).catch(ignore);

    await end(now.abortController, { wasRejected: false });
  }

  return {
    state,
    restore: () => mutex.runExclusive(restore),
    signIn: reply => mutex.runExclusive(() => signIn(reply)),
    signOut: () => mutex.runExclusive(signOut),
  };
}
