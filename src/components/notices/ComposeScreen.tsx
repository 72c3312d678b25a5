import {
  formatCount,
  limits,
  noticeContentSchema,
  roleSchema,
  type NoticeContent,
  type Role,
} from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useRef, useState, type ReactNode } from "react";
import { editNotice, postNotice } from "../../api/notices";
import { useExitQuestion } from "../../hooks/useExitQuestion";
import { useNotices } from "../../hooks/useNotices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { inputError } from "../../lib/input-error";
import { askToConfirm } from "../../store/question";
import { showSuccess } from "../../store/toast";
import { audienceName } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Chip, ChipCloud } from "../ui/Chip";
import { Field } from "../ui/Field";
import { Header } from "../ui/Header";
import { Heading } from "../ui/Heading";
import { Body, Screen } from "../ui/Screen";

const BLANK: NoticeContent = { title: "", body: "", audienceRoles: [] };

function tooLong(text: string, limit: number): string | undefined {
  const { length } = text.trim();
  return length > limit
    ? `${formatCount(length)} characters. The limit is ${formatCount(limit)}.`
    : undefined;
}

/** Writes a new notice, or edits the one that `noticeId` names. */
export function ComposeScreen({ noticeId }: { noticeId?: string }): ReactNode {
  const { api, refresh } = useWorkspace();
  const edited = useNotices().data?.find(notice => notice.id === noticeId);
  const [clientId] = useState(() => randomUUID());
  const [changes, setChanges] = useState<Partial<NoticeContent>>({});
  const hasTried = useRef(false);

  const { title, body, audienceRoles } = { ...BLANK, ...edited, ...changes };
  const content = { title, body, audienceRoles };
  const missing = inputError(noticeContentSchema, content);
  const change = (more: Partial<NoticeContent>): void => setChanges({ ...changes, ...more });

  const finish = useExitQuestion(Object.keys(changes).length > 0, () =>
    askToConfirm({ title: "Discard what you wrote?", label: "Discard", isDestructive: true }),
  );

  function toggle(role: Role): void {
    const others = audienceRoles.filter(each => each !== role);
    change({ audienceRoles: audienceRoles.includes(role) ? others : [...others, role] });
  }

  async function post(): Promise<void> {
    const isRetry = hasTried.current;
    hasTried.current = true;

    const { id } = await postNotice(api, { clientId, ...content });
    // The first try may have arrived after all, with the text as it was then.
    if (isRetry) await editNotice(api, id, content);
  }

  async function publish(): Promise<void> {
    await (edited ? editNotice(api, edited.id, content) : post());

    void refresh();
    showSuccess(edited ? "Notice saved." : "Notice posted.");
    finish();
  }

  return (
    <Screen>
      <Header isModal title={edited ? "Edit notice" : "New notice"} />

      <Body>
        <Field
          label="Title"
          value={title}
          error={tooLong(title, limits.noticeTitleLength)}
          onChangeText={text => change({ title: text })}
        />
        <Field
          multiline
          label="Message"
          value={body}
          error={tooLong(body, limits.noticeBodyLength)}
          onChangeText={text => change({ body: text })}
        />

        <Heading title="Who should read it?" />
        <ChipCloud>
          {roleSchema.options.map(role => (
            <Chip
              key={role}
              label={audienceName(role)}
              selected={audienceRoles.includes(role)}
              onPress={() => toggle(role)}
            />
          ))}
        </ChipCloud>
      </Body>

      <ActionBar hint={missing}>
        <Button
          look="main"
          label={edited ? "Save" : "Post notice"}
          disabled={missing !== undefined}
          onPress={publish}
        />
      </ActionBar>
    </Screen>
  );
}
