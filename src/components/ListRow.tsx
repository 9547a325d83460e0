import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "../styles/themes";
import { size, space } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { surfaces } from "./surfaces";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

type Props = Omit<TappableProps, "children" | "style"> & {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  detailTone?: Tone;
  leading?: ReactNode;
  /** Holds no control when the row itself can be pressed. */
  trailing?: ReactNode;
};

/** A row of a Card: a menu item, a setting or a choice. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  detailTone = "muted",
  leading,
  trailing,
  ...props
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View style={surfaces.fill}>
        <Text tone={tone}>{title}</Text>
        {Boolean(detail) && (
          <Text variant="label" tone={detailTone}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress)
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable {...props} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
});
