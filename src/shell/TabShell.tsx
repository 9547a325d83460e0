import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BottomBar } from "../components/BottomBar";
import { Icon, type IconName } from "../components/Icon";
import { surfaces } from "../components/surfaces";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { radius, size, space } from "../styles/tokens";

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: "index", label: "Feed", icon: "list" },
  { name: "library", label: "Library", icon: "folder" },
  { name: "clips", label: "Clips", icon: "paperclip" },
  { name: "citations", label: "Citations", icon: "trending-up" },
  { name: "settings", label: "Settings", icon: "sliders" },
];

export function TabShell(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <BottomBar fades>
      <View role="tablist" style={[surfaces.pill, surfaces.floating, styles.bar]}>
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const chosen = route === state.routes[state.index];
          const tone = chosen ? "onAccent" : "second";
          const open = (): void => {
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={chosen}
              onPress={open}
              style={[styles.tab, chosen && surfaces.chosen]}
            >
              <Icon name={icon} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: "row", padding: space.xs },
  tab: {
    flexGrow: 1,
    minWidth: size.target,
    paddingHorizontal: space.xs,
    minHeight: size.button,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: radius.round,
  },
  label: { fontSize: 11 },
});
