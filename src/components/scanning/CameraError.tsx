import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CameraAccess } from "../../hooks/useCameraPermission";
import { space } from "../../theme/theme";
import { Button, Buttons } from "../ui/Button";
import { Text } from "../ui/Text";

const words = {
  forbidden: { cause: "Baton isn't allowed to use the camera.", button: "Allow camera" },
  failed: { cause: "The camera didn't start. Another app may be using it.", button: "Try again" },
};

/** Stands where the camera's picture would be. `instead` says how to go on without it. */
export function CameraError({
  camera,
  instead,
}: {
  camera: CameraAccess;
  instead: string;
}): ReactNode {
  if (camera.status === "asking" || camera.status === "usable") return null;

  const { cause, button } = words[camera.status];

  return (
    <View style={styles.trouble}>
      <Text ink="onDark" style={styles.message}>
        {cause} {instead}
      </Text>
      <Buttons>
        <Button small icon="camera" label={button} onPress={camera.recover} />
      </Buttons>
    </View>
  );
}

const styles = StyleSheet.create({
  trouble: { alignItems: "center", gap: space.md, padding: space.lg },
  message: { textAlign: "center" },
});
