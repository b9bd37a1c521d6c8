import { max } from "d3-array";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { readFields } from "../../../components/answers/readNumber.js";
import { Spoken, Text } from "../../../components/controls/index.js";
import { boxPath } from "../../../components/plot/paths.js";
import { Rational } from "../../../engine/index.js";
import { useColours } from "../../../theme.js";
import { classify, readClassSetting } from "../figures/classify.js";
import { Chart } from "./Chart.js";
import { styles } from "./charts.style.js";
import { axisAround } from "./geometry.js";
import { useWording } from "./useWording.js";

const MOST_TICKS = 12;
const LABELS = { start: "classStart", width: "classWidth" };
const AUTOMATIC = { start: "", width: "" };

export const Histogram = ({
  name,
  summary,
  settings: texts = AUTOMATIC,
  onSettings,
}) => {
  const { t, write } = useWording();
  const { outcomes, values } = readFields(
    texts,
    readClassSetting,
    Object.keys(texts),
  );
  const { classes, failures, ...used } = values
    ? classify(summary, values)
    : {};

  return (
    <>
      <NumberFields
        minWidth={120}
        fields={Object.entries(LABELS).map(([name, label]) => ({
          name,
          label: t(`statistics.${label}`),
          value: texts[name],
          placeholder: classes && write(used[name]),
          outcome: failures?.[name] ?? outcomes[name],
        }))}
        onChange={(name, text) => onSettings({ ...texts, [name]: text })}
      />
      {classes && <Bars name={name} classes={classes} />}
      {classes && <Classes classes={classes} />}
    </>
  );
};

const Bars = ({ name, classes }) => {
  const { t, say } = useWording();
  const { brand, tint } = useColours();
  const bounds = [classes[0].from, ...classes.map(({ to }) => to)].map(
    Rational.toNumber,
  );
  const counts = classes.map(({ count }) => count);
  const highest = max(counts);
  const peak = classes[counts.indexOf(highest)];
  const hasRoundBounds = bounds.every(
    (bound) => Number(bound.toPrecision(6)) === bound,
  );

  return (
    <Chart
      x={axisAround(bounds)}
      y={[0, highest * 1.1]}
      xName={name}
      yName={t("statistics.frequency")}
      xTicks={
        bounds.length <= MOST_TICKS && hasRoundBounds ? bounds : undefined
      }
      yTicks="whole"
      description={t("statistics.say.histogram", {
        name,
        count: classes.length,
        start: say(classes[0].from),
        end: say(classes.at(-1).to),
        highest,
        from: say(peak.from),
        to: say(peak.to),
      })}
      sound={{
        values: counts.map((count) => count || null),
        range: { min: 0, max: highest },
      }}
    >
      {({ toX, toY }) => {
        const barOf = (count, i) =>
          count > 0
            ? boxPath({
                left: toX(bounds[i]),
                right: toX(bounds[i + 1]),
                top: toY(count),
                bottom: toY(0),
              })
            : "";
        return (
          <Path
            d={counts.map(barOf).join("")}
            fill={tint}
            stroke={brand}
            strokeWidth={1.5}
          />
        );
      }}
    </Chart>
  );
};

const Classes = ({ classes }) => {
  const { t, say, write } = useWording();
  const { grid } = useColours();
  const row = [styles.classRow, { borderColor: grid }];
  return (
    <View role="list" aria-label={t("statistics.classes")}>
      <View aria-hidden style={row}>
        <Text variant="label" style={styles.grow}>
          {t("statistics.class")}
        </Text>
        <Text variant="label">{t("statistics.frequency")}</Text>
      </View>
      {classes.map(({ from, to, count }, index) => (
        <Spoken
          key={index}
          role="listitem"
          label={t("statistics.say.class", {
            from: say(from),
            to: say(to),
            frequency: count,
          })}
          style={row}
        >
          <Text style={styles.grow}>
            {t("statistics.classBounds", { from: write(from), to: write(to) })}
          </Text>
          <Text variant="strong">{count}</Text>
        </Spoken>
      ))}
    </View>
  );
};
