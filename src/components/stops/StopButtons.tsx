import type { ReactNode } from "react";
import { useServices } from "../../hooks/useServices";
import { useStopNotMade } from "../../hooks/useStopNotMade";
import type { Stop } from "../../views/stops/stops";
import { Button, Buttons } from "../ui/Button";

type Props = { stop: Stop; onNotMade?: () => void };

export function StopButtons({ stop, onNotMade }: Props): ReactNode {
  const { device } = useServices();
  const reportNotMade = useStopNotMade(stop);
  const phoneNumber = stop.site?.contactPhone;

  async function giveUp(): Promise<void> {
    if (await reportNotMade()) onNotMade?.();
  }

  return (
    <Buttons>
      {phoneNumber ? (
        <Button small icon="phone" label="Call" onPress={() => device.call(phoneNumber)} />
      ) : null}
      <Button small icon="x-circle" label="Couldn't do it" onPress={giveUp} />
    </Buttons>
  );
}
