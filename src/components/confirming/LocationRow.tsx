import { limits } from "@baton/domain";
import type { ReactNode } from "react";
import type { FixFailure } from "../../device/device";
import type { ConfirmationFlow } from "../../hooks/useConfirmation";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { joinDetails, formatAccuracy, formatPlace } from "../../views/wording";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

const causes: Record<FixFailure, string> = {
  denied: "Baton isn't allowed to use your location.",
  switched_off: "Location is switched off. Turn it on in the phone's settings.",
  approximate: "Baton may use only your approximate location. Turn on Precise location.",
  no_fix: `No position within ${limits.fixAccuracyM} m was found. Try near a door or a window.`,
};

export function LocationRow({ confirming }: { confirming: ConfirmationFlow }): ReactNode {
  const today = useLocalDay();
  const { original, result, retry, openSettings } = confirming;

  if (original) {
    return (
      <Row
        lead={<Tile icon="clock" tone="info" />}
        title="Keeps its original time and place"
        subtitle={joinDetails(formatDayAndTime(original.confirmedAt, today), formatPlace(original))}
      />
    );
  }

  if (!result) {
    return (
      <Row
        lead={<Tile icon="crosshair" tone="neutral" />}
        title="Finding your location"
        subtitle={`This takes up to ${limits.fixWaitSeconds} seconds`}
      />
    );
  }

  if ("fix" in result) {
    return (
      <Row
        lead={<Tile icon="map-pin" tone="good" />}
        title="Location found"
        subtitle={formatAccuracy(result.fix.accuracyM)}
      />
    );
  }

  const isInAppSettings = result.failure === "denied" || result.failure === "approximate";

  return (
    <Row
      lead={<Tile icon="map-pin" tone="warning" />}
      title="Location unavailable"
      subtitle={causes[result.failure]}
      remark={{ label: "You can confirm without it. A manager will see that.", tone: "warning" }}
      buttons={
        <>
          {isInAppSettings && <Button small label="Open settings" onPress={openSettings} />}
          <Button small label="Try again" spokenLabel="Try location again" onPress={retry} />
        </>
      }
    />
  );
}
