import { codeSchema, emailSchema, type Acceptance, type VerifyReply } from "@baton/domain";
import { useRef, useState } from "react";
import { requestCode, verifyCode } from "../api/auth";
import type { Api } from "../api/client";
import { isFailure } from "../api/failure";
import { messageOf } from "../lib/errors";
import { inputError } from "../lib/input-error";

export type EmailCode = {
  /** Where the code went, once one has been sent. */
  sentTo: string | null;
  /** The digits in the field. */
  code: string;
  setCode: (code: string) => void;
  isBusy: boolean;
  error: string | undefined;
  /** The last call failed through no fault of the user's. */
  isServerAway: boolean;
  /** Gives true once the code is sent. */
  send: (email: string) => Promise<boolean>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
};

type ForHandoff = { acceptance: Acceptance; alreadySentTo: string | null };

/** The two calls behind both signing in and a counterpart's acceptance. */
export function useEmailCode(
  api: Api,
  onVerified: (reply: VerifyReply) => Promise<void>,
  handoff?: ForHandoff,
): EmailCode {
  const acceptance = handoff?.acceptance;
  const [sentTo, setSentTo] = useState(handoff?.alreadySentTo ?? null);
  const [code, setCode] = useState("");
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  // The sixth digit and a tap on the button can come together, and a code works only once.
  const isCalling = useRef(false);

  async function call(mistake: string | undefined, request: () => Promise<void>): Promise<boolean> {
    if (isCalling.current) return false;

    setFailure(mistake ? new Error(mistake) : null);
    if (mistake) return false;

    isCalling.current = true;
    setIsBusy(true);

    const error = await request().then(
      () => null,
      (reason: unknown) => reason,
    );

    isCalling.current = false;
    setIsBusy(false);
    setFailure(error);
    // A code that didn't reach the server stays, so that it can be tried again.
    if (isFailure(error, "refused")) setCode("");

    return error === null;
  }

  return {
    sentTo,
    code,
    setCode,
    isBusy,
    error: failure ? messageOf(failure) : undefined,
    isServerAway:
      isFailure(failure, "unreachable") ||
      (isFailure(failure, "try_later") && failure.status !== 429),

    send: email =>
      call(inputError(emailSchema, email), async () => {
        await requestCode(api, { email, acceptance });
        setSentTo(emailSchema.parse(email));
        setCode("");
      }),

    async verify(typed) {
      await call(inputError(codeSchema, typed), async () => {
        await onVerified(await verifyCode(api, { email: sentTo ?? "", code: typed, acceptance }));
      });
    },

    startOver() {
      setSentTo(null);
      setFailure(null);
    },
  };
}
