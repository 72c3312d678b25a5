import type { OpenTask } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { stuckWords } from "../../views/attention/task-words";
import { loanLink } from "../../views/loans/loan-links";
import { loanName } from "../../views/loans/loan-words";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";
import { Heading } from "../ui/Heading";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type Props = { task: OpenTask; onReplace: (assignee: OpenTask["assignees"][number]) => void };

export function OpenTaskFacts({ task, onReplace }: Props): ReactNode {
  const stuck = stuckWords(task, useLocalDay());
  const { loan } = task;
  const obstacles = new Set(task.assignees.flatMap(assignee => assignee.obstacle ?? []));

  return (
    <>
      {task.concern === "not_made" && stuck && <Callout tone={stuck.tone} message={stuck.label} />}
      {[...obstacles].map(obstacle => (
        <Callout key={obstacle} tone="warning" message={obstacle} />
      ))}
      {loan && (
        <Card>
          <Detail
            label="Part of"
            value={loanName(loan)}
            onPress={() => router.navigate(loanLink(loan.id))}
          />
        </Card>
      )}

      <Heading title="Assigned to" />
      <Card>
        {task.assignees.map(assignee => (
          <Row
            key={assignee.taskId}
            lead={<Tile icon="user" tone={assignee.obstacle ? "warning" : "info"} />}
            title={assignee.name}
            remark={assignee.obstacle ? { label: "Can't do it", tone: "warning" } : undefined}
            end={
              <Button
                small
                look="link"
                label="Reassign"
                spokenLabel={`Reassign from ${assignee.name}`}
                onPress={() => onReplace(assignee)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
