import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { messageOf } from "../model/failure";
import { space } from "../styles/tokens";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

type Props = {
  title: string;
  detail?: string | null;
  icon?: IconName;
  busy?: boolean;
  children?: ReactNode;
};

/** An empty, loading or failed state, centred. Children are what to do next. */
export function Notice({ title, detail, icon, busy, children }: Props): ReactElement {
  return (
    <View style={styles.notice} aria-live="polite">
      {busy ? <Spinner /> : icon && <Icon name={icon} size={28} tone="muted" />}
      <View style={styles.words}>
        <Text variant="strong" style={styles.centred}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="label" tone="second" style={styles.centred}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function FailureNotice({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  return (
    <Notice icon="alert-circle" title={title} detail={messageOf(error)}>
      <Button label="Retry" icon="refresh-cw" onPress={onRetry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xl,
  },
  words: { maxWidth: 340, width: "100%", gap: space.xs },
  centred: { textAlign: "center" },
});
