import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Polyline } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { IconButton } from "../components/IconButton";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import type { CitationTotal } from "../model/citations";
import { formatInstant } from "../model/day";
import { formatCount } from "../model/wording";
import { space } from "../styles/tokens";
import type { AuthorReport } from "./authorReports";

const TREND = { width: 88, height: 36, inset: 2 };

export function AuthorSummary({
  report: { author, totals, delta },
  onRemove,
}: {
  report: AuthorReport;
  onRemove?(): void;
}): ReactElement {
  const [latest] = totals;
  return (
    <View style={styles.summary}>
      <View style={styles.who}>
        <Text role="heading" variant="strong">
          {author.name}
        </Text>
        {author.institution !== null && (
          <Text variant="label" tone="second">
            {author.institution}
          </Text>
        )}
      </View>
      {onRemove && (
        <IconButton
          icon="x"
          label={`Remove ${author.name}`}
          look="bare"
          style={styles.remove}
          onPress={onRemove}
        />
      )}
      {latest && (
        <View style={surfaces.row}>
          <View style={surfaces.fill}>
            <Text variant="label" tone="second">
              <Text variant="figure" style={styles.total}>
                {formatCount(latest.totalCitations)}
              </Text>{" "}
              citations
            </Text>
            <Change delta={delta} />
          </View>
          {totals.length > 1 && <TrendLine totals={totals} />}
        </View>
      )}
      <Text variant="caption" tone="muted">
        {latest ? `Checked ${formatInstant(latest.takenAt)}` : "Not checked yet"}
      </Text>
    </View>
  );
}

function Change({ delta }: Pick<AuthorReport, "delta">): ReactElement {
  if (!delta)
    return (
      <Text variant="label" tone="second">
        Baseline recorded
      </Text>
    );
  const fell = delta.change < 0;
  return (
    <Text variant="label" tone="second">
      <Text
        variant="figure"
        tone={fell ? "danger" : "success"}
      >{`${fell ? "−" : "+"}${formatCount(Math.abs(delta.change))}`}</Text>
      {` since ${formatInstant(delta.since, "d MMM yyyy")}`}
    </Text>
  );
}

/** Each value's place between the least and the greatest, along a length. */
function spread(values: number[], length: number): number[] {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return values.map(
    (value) =>
      TREND.inset +
      (length - 2 * TREND.inset) *
        (greatest === least ? 0.5 : (value - least) / (greatest - least)),
  );
}

function TrendLine({ totals }: { totals: CitationTotal[] }): ReactElement {
  const { theme } = useUnistyles();
  const across = spread(
    totals.map(({ takenAt }) => takenAt),
    TREND.width,
  );
  const down = spread(
    totals.map(({ totalCitations }) => -totalCitations),
    TREND.height,
  );
  return (
    <View aria-hidden>
      <Svg width={TREND.width} height={TREND.height}>
        <Polyline
          points={across.map((x, place) => `${x},${down[place]}`).join(" ")}
          fill="none"
          stroke={theme.colors.second}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, padding: space.lg },
  who: { paddingRight: space.xl },
  remove: { position: "absolute", top: space.xs, right: space.xs },
  total: { fontSize: 26, lineHeight: 34 },
});
