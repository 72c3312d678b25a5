import type { Notice } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useNotices } from "../../hooks/useNotices";
import { useUser } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { joinDetails } from "../../views/wording";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const today = useLocalDay();
  const { id, title, authorName, publishedAt, editedAt, read } = notice;

  return (
    <Row
      lead={<Tile icon="bell" tone={read ? "neutral" : "accent"} />}
      title={title}
      titleVariant={read ? "quietRowTitle" : "boldRowTitle"}
      subtitle={joinDetails(authorName, formatDayAndTime(publishedAt, today), editedAt && "Edited")}
      pill={read ? undefined : { label: "Unread", tone: "accent" }}
      onPress={() => router.navigate(`/notices/${id}`)}
    />
  );
}

export function NoticesScreen(): ReactNode {
  const query = useNotices();
  const isManager = useUser().role === "manager";

  return (
    <Screen>
      <Header title="Notices">
        {isManager && (
          <IconButton
            look="lit"
            icon="edit"
            label="Compose"
            onPress={() => router.navigate("/compose")}
          />
        )}
      </Header>

      <Loaded query={query}>
        {notices => (
          <CardList
            sections={[{ items: notices }]}
            keyOf={notice => notice.id}
            renderRow={notice => <NoticeRow notice={notice} />}
            empty={
              <EmptyState
                icon="bell"
                title="No notices"
                message="News from the operations team appears here."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
