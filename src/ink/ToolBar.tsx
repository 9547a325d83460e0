import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { BottomBar } from "../components/BottomBar";
import { Dot } from "../components/Dot";
import { Icon } from "../components/Icon";
import { Segments } from "../components/Segments";
import { surfaces } from "../components/surfaces";
import { Swatch } from "../components/Swatch";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { PEN_COLOURS, PEN_WIDTHS } from "../styles/inks";
import { size, space } from "../styles/tokens";
import type { Desk, Tool } from "./desk";

const TOOLS: { value: Tool; label: string }[] = [
  { value: "pen", label: "Pen" },
  { value: "highlighter", label: "Highlighter" },
  { value: "eraser", label: "Eraser" },
];

export function ToolBar({ desk }: { desk: Desk }): ReactElement {
  const chosen = useStore(desk.state);
  const choose = desk.state.setState;
  const { fingerDraws } = chosen;
  return (
    <BottomBar>
      <View style={styles.rows}>
        <View style={[surfaces.pill, surfaces.floating, styles.swatches]}>
          {PEN_COLOURS.map(({ name, colour }) => (
            <Swatch
              key={name}
              label={name}
              chosen={colour === chosen.colour}
              onPress={() => choose({ colour, tool: "pen" })}
            >
              <Dot colour={colour} size={22} />
            </Swatch>
          ))}
          {PEN_WIDTHS.map(({ name, width }, place) => (
            <Swatch
              key={name}
              label={name}
              chosen={width === chosen.width}
              onPress={() => choose({ width, tool: "pen" })}
            >
              <Dot size={4 * (place + 1)} />
            </Swatch>
          ))}
        </View>
        <View style={surfaces.row}>
          <View style={surfaces.fill}>
            <Segments
              floating
              role="radio"
              options={TOOLS}
              value={chosen.tool}
              onChange={(tool) => choose({ tool })}
            />
          </View>
          <Tappable
            role="switch"
            aria-label="Draw with finger"
            aria-checked={fingerDraws}
            onPress={() => choose({ fingerDraws: !fingerDraws })}
            style={[
              surfaces.pill,
              surfaces.floating,
              styles.finger,
              fingerDraws && surfaces.chosen,
            ]}
          >
            <Icon
              name={fingerDraws ? "toggle-right" : "toggle-left"}
              size={18}
              tone={fingerDraws ? "onAccent" : "second"}
            />
            <Text
              variant="caption"
              tone={fingerDraws ? "onAccent" : "second"}
              maxFontSizeMultiplier={1.1}
            >
              Finger
            </Text>
          </Tappable>
        </View>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, maxWidth: 350, gap: space.sm },
  swatches: { flexDirection: "row", alignSelf: "center", padding: 3 },
  finger: { width: 58, minHeight: size.button, alignItems: "center", justifyContent: "center" },
});
