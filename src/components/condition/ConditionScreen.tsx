import { limits } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useConditionCheck } from "../../hooks/useConditionCheck";
import { useDraftNote } from "../../hooks/useDraftNote";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import type { ReportSubject } from "../../hooks/useNewReport";
import { useReportPhotos } from "../../hooks/useReportPhotos";
import { useServices } from "../../hooks/useServices";
import { PhotoViewer } from "../damage/PhotoViewer";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Header } from "../ui/Header";
import { Body, Screen } from "../ui/Screen";
import { CameraStep } from "./CameraStep";
import { ConditionChoice } from "./ConditionChoice";
import { DamageNote } from "./DamageNote";
import { PhotoPicker } from "./PhotoPicker";
import { FiledReport } from "./FiledReport";

type Step =
  { name: "form" } | { name: "camera"; replacedId?: string } | { name: "photo"; id: string };

const FORM: Step = { name: "form" };

function whatIsMissing(photoCount: number, lostCount: number, note: string): string | undefined {
  const aNote = `a note of at least ${limits.shortestDamageNote} characters`;
  const needsNote = note.trim().length < limits.shortestDamageNote;

  if (lostCount > 0) return "Retake or remove the missing photo.";
  if (photoCount === 0) return needsNote ? `Add a photo and ${aNote}.` : "Add at least one photo.";
  return needsNote ? `Add ${aNote}.` : undefined;
}

export function ConditionScreen(subject: ReportSubject): ReactNode {
  const { serial } = subject;
  const { uriOf } = useServices().device.photos;
  const { row, draft, condition, damage, choose, reportNewDamage, save } =
    useConditionCheck(subject);
  const photos = useReportPhotos(draft);
  const [note, writeNote] = useDraftNote(draft);
  const [step, setStep] = useState(FORM);
  const isTyping = useKeyboardShown();

  const showForm = (): void => setStep(FORM);
  const isReporting = damage.kind === "new";
  const missing = isReporting
    ? whatIsMissing(draft.photoIds.length, photos.missingIds.length, note)
    : undefined;

  if (step.name === "camera") {
    return (
      <CameraStep
        serial={serial}
        onPhoto={uri => photos.add(uri, step.replacedId).then(showForm)}
        onBack={showForm}
      />
    );
  }

  if (step.name === "photo") {
    return (
      <PhotoViewer serial={serial} sources={[{ uri: uriOf(step.id) }]} onBack={showForm}>
        <Button
          look="danger"
          label="Remove"
          onPress={() => photos.remove(step.id).then(showForm)}
        />
        <Button
          icon="camera"
          label="Retake"
          onPress={() => setStep({ name: "camera", replacedId: step.id })}
        />
      </PhotoViewer>
    );
  }

  return (
    <Screen>
      <Header
        isModal
        title={row ? "Condition" : "Report damage"}
        subtitle={serial}
        mono="subtitle"
      />

      <Body>
        {/* With the keyboard up there is room for the note alone. */}
        {row && !isTyping && <ConditionChoice chosen={condition} onChoose={choose} />}
        {isReporting && !isTyping && (
          <PhotoPicker
            ids={draft.photoIds}
            photos={photos}
            onCamera={replacedId => setStep({ name: "camera", replacedId })}
            onOpen={id => setStep({ name: "photo", id })}
          />
        )}
        {isReporting && <DamageNote note={note} onChange={writeNote} />}
        {row && damage.kind === "known" && <FiledReport id={damage.reportId} row={row} />}
      </Body>

      <ActionBar hint={missing}>
        {damage.kind === "known" && (
          <Button icon="camera" label="Report new damage" onPress={reportNewDamage} />
        )}
        <Button look="main" label="Save" disabled={missing !== undefined} onPress={save} />
      </ActionBar>
    </Screen>
  );
}
