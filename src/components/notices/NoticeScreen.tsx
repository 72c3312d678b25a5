import type { Notice } from "@baton/domain";
import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { deleteNotice } from "../../api/notices";
import { closeScreen } from "../../hooks/close-screen";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useNotices } from "../../hooks/useNotices";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { readNoticeWork } from "../../outbox/kinds/notice";
import { askToConfirm } from "../../store/question";
import { showFailure } from "../../store/toast";
import { space } from "../../theme/theme";
import { formatDayAndTime } from "../../views/dates";
import { audienceName, joinDetails } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Header } from "../ui/Header";
import { GoneScreen, NotLoadedScreen } from "../ui/Loaded";
import { Body, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

export function NoticeScreen({ id }: { id: string }): ReactNode {
  const query = useNotices();
  if (!query.data) return <NotLoadedScreen title="Notice" query={query} />;

  const notice = query.data.find(each => each.id === id);
  return notice ? <OpenNotice notice={notice} /> : <GoneScreen title="Notice" />;
}

function OpenNotice({ notice }: { notice: Notice }): ReactNode {
  const today = useLocalDay();
  const { id, title, body, authorId, authorName, audienceRoles, publishedAt, editedAt, read } =
    notice;
  const { api, submit, refresh } = useWorkspace();
  const user = useUser();

  useEffect(() => {
    if (!read) submit(readNoticeWork({ id, title, editedAt })).catch(showFailure);
  }, [read, id, title, editedAt, submit]);

  async function remove(): Promise<void> {
    const question = { title: "Delete this notice?", message: "It goes for everyone." };
    if (!(await askToConfirm({ ...question, label: "Delete", isDestructive: true }))) return;

    await deleteNotice(api, id);
    void refresh();
    closeScreen();
  }

  return (
    <Screen>
      <Header
        title="Notice"
        subtitle={joinDetails(authorName, formatDayAndTime(publishedAt, today))}
      />

      <Body>
        <Card>
          <View style={styles.notice}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {editedAt && (
              <Text variant="strongLabel" ink="info">
                Edited {formatDayAndTime(editedAt, today)}
              </Text>
            )}
            <Text variant="input" selectable>
              {body}
            </Text>
            <Text variant="label" ink="neutral">
              For {audienceRoles.map(audienceName).join(", ").toLowerCase()}
            </Text>
          </View>
        </Card>
      </Body>

      {user.role === "manager" && user.id === authorId && (
        <ActionBar>
          <Button look="danger" label="Delete" onPress={remove} />
          <Button icon="edit" label="Edit" onPress={() => router.navigate(`/compose?id=${id}`)} />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.md, padding: space.xl } });
