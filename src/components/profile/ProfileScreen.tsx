import { countOf } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useDamagedWork } from "../../hooks/useDamagedWork";
import { useOutbox } from "../../hooks/useOutbox";
import { useServices } from "../../hooks/useServices";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { isUnsent } from "../../outbox/item";
import { askToConfirm, showQuestion } from "../../store/question";
import { privacy } from "../../views/privacy";
import { roleNames } from "../../views/wording";
import { Button, Buttons } from "../ui/Button";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";
import { TabHeader } from "../ui/Header";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { SwitchRow } from "../ui/SwitchRow";
import { Tile } from "../ui/Tile";

function signOutWarning(unsent: number, drafts: number): string {
  const kept = [
    unsent > 0 && countOf(unsent, "unsent item"),
    drafts > 0 && countOf(drafts, "draft"),
  ];
  if (unsent + drafts === 0) return "You will need a connection and a new code to sign in again.";

  return `${kept.filter(Boolean).join(" and ")} will wait on this phone until you sign in again. Nobody else can see or send your work.`;
}

export function ProfileScreen(): ReactNode {
  const { device, session, preferences } = useServices();
  const { drafts } = useWorkspace();
  const user = useUser();
  const { scanSound } = useStore(preferences.state);
  const unsent = useOutbox().filter(isUnsent).length + useDamagedWork().length;

  async function signOut(): Promise<void> {
    const message = signOutWarning(unsent, drafts.state.getState().drafts.length);

    if (
      await askToConfirm({ title: "Sign out?", message, label: "Sign out", isDestructive: true })
    ) {
      await session.signOut();
    }
  }

  return (
    <Screen>
      <TabHeader title="Profile" />

      <Body>
        <Card>
          <Row
            lead={<Tile icon="user" tone="accent" />}
            title={user.displayName}
            subtitle={user.email}
          />
          <Detail label="Role" value={roleNames[user.role]} />
          <Detail label="Site" value={user.siteName ?? "No fixed site"} />
        </Card>

        <Card>
          <SwitchRow
            lead={<Tile icon="volume-2" tone="info" />}
            title="Scan sounds"
            subtitle="Vibration stays on"
            value={scanSound}
            onChange={isOn => preferences.choose({ scanSound: isOn })}
          />
          <Row
            chevron
            lead={<Tile icon="upload-cloud" tone="warning" />}
            title="Outbox"
            subtitle={unsent > 0 ? countOf(unsent, "unsent item") : "Everything is sent"}
            onPress={() => router.navigate("/outbox")}
          />
          <Row
            chevron
            lead={<Tile icon="shield" tone="good" />}
            title="Privacy"
            subtitle="What is recorded, and who sees it"
            onPress={() => showQuestion({ ...privacy, choices: [], cancelLabel: "Close" })}
          />
          <Detail label="Version" value={device.appVersion} />
        </Card>

        <Buttons>
          <Button look="danger" icon="log-out" label="Sign out" onPress={signOut} />
        </Buttons>
      </Body>
    </Screen>
  );
}
