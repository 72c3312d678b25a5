import type { ReactNode } from "react";
import { useServices } from "../../hooks/useServices";
import type { HolderProfile } from "../../views/fleet/holder-profile";
import { addressAndContact } from "../../views/fleet/site-words";
import { Header } from "../ui/Header";
import { IconButton } from "../ui/IconButton";

export function HolderHeader({ holder: { name, site } }: { holder: HolderProfile }): ReactNode {
  const { device } = useServices();
  const phoneNumber = site?.contactPhone;

  return (
    <Header
      title={name}
      subtitle={site && addressAndContact(site)}
      maxTitleLines={3}
      maxSubtitleLines={8}
    >
      {phoneNumber ? (
        <IconButton
          icon="phone"
          label={`Call ${site.contactName ?? name}`}
          onPress={() => device.call(phoneNumber)}
        />
      ) : null}
    </Header>
  );
}
