import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, Platform, type TextStyle, View } from "react-native";

import type { Tone } from "../styles/themes";
import { fonts, typeScale } from "../styles/tokens";
import { plainText, type Run, type ScriptRun, type TextRun } from "../tex/runs";
import { noteToRuns, texToRuns } from "../tex/texToRuns";
import { Text, type TextProps, type TextVariant } from "./Text";

const SCRIPT_SCALE = 0.72;

type Props = Omit<TextProps, "children"> & { source: string; isNote?: boolean };
type Face = { variant: TextVariant; tone?: Tone; fontSize: number };

/** Text from a paper or a note, with its TeX drawn as maths. */
export function MathText({ source, isNote, ...props }: Props): ReactElement {
  const { variant = "body", tone } = props;
  const runs = isNote ? noteToRuns(source) : texToRuns(source);
  // A phone's screen reader skips views inside text, which is what scripts are.
  const spoken =
    Platform.OS !== "web" && runs.some((run) => "above" in run) ? plainText(runs) : undefined;
  return (
    <Text aria-label={spoken} {...props}>
      {drawRuns(runs, { variant, tone, fontSize: typeScale[variant].fontSize })}
    </Text>
  );
}

function drawRuns(runs: Run[], face: Face): ReactNode[] {
  return runs.map((run, place) => {
    if ("above" in run) return <Scripts key={place} run={run} face={face} />;
    const font = fontOf(run, face);
    return font ? (
      <NativeText key={place} style={font}>
        {run.text}
      </NativeText>
    ) : (
      run.text
    );
  });
}

function fontOf({ text, italic, bold }: TextRun, { variant }: Face): TextStyle | null {
  const medium = bold || typeScale[variant].fontFamily === fonts.medium;
  // Geist has no Greek, and a combining mark sits right only when its letter comes from the same font.
  if (italic && /[Α-Ͽ]|\p{M}/u.test(text)) {
    return { fontFamily: "System", fontStyle: "italic", fontWeight: medium ? "500" : "400" };
  }
  if (italic) return { fontFamily: medium ? fonts.mediumItalic : fonts.italic };
  return bold ? { fontFamily: fonts.bold } : null;
}

/** Nested text cannot leave the baseline on a phone, so scripts are a small view that sits on it. */
function Scripts({ run, face }: { run: ScriptRun; face: Face }): ReactElement {
  const fontSize = Math.max(8, face.fontSize * SCRIPT_SCALE);
  const lineHeight = fontSize * 1.3;
  const line = (runs: Run[], top: number): ReactElement => (
    <Text
      variant={face.variant}
      tone={face.tone}
      style={{ fontSize, lineHeight, minHeight: lineHeight, top: top * lineHeight }}
    >
      {drawRuns(runs, { ...face, fontSize })}
    </Text>
  );
  return (
    <View style={{ height: 1, paddingHorizontal: 0.5 }}>
      <View style={{ height: 1 }} />
      {line(run.above, -1.2)}
      {line(run.below, -1.5)}
    </View>
  );
}
