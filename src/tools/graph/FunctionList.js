import { Fragment, memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Icon,
  Menu,
  Stack,
  Text,
  Touchable,
} from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { Maths } from "../../components/maths/Maths.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { LineSample } from "../../components/plot/LineSample.js";
import { derivativeOf, Expr } from "../../engine/index.js";
import { applied, PRIMES } from "./buildGraph.js";
import { styles } from "./Graph.style.js";
import { useListItem } from "./useListItem.js";
import { blankFunction, withItem } from "./work.js";

const DERIVATIVE_SWITCHES = ["showD1", "showD2"];
const OWN_REASONS = ["nameTaken", "notAFunction"];

export const FunctionList = ({ graph, setWork, onInvestigate }) => {
  const { rows, read } = graph;
  const [added, setAdded] = useState();
  const next = blankFunction([
    ...read.lines.flatMap(({ name, entry }) => [name, entry.name]),
    ...read.letters,
  ]);

  const add = () => {
    setAdded(next.name);
    setWork(({ functions }) => ({ functions: withItem(functions, next) }));
  };

  return (
    <Stack>
      {rows.map(({ line, failure, value, curve, derivatives = [] }, index) => (
        <Fragment key={line.entry.name}>
          <FunctionRow
            line={line}
            index={index}
            failure={failure}
            isCurve={Boolean(curve)}
            allowDerivatives={read.options.allowDerivatives}
            isNew={line.entry.name === added}
            setWork={setWork}
            onInvestigate={onInvestigate}
          />
          {value && (
            <View style={styles.underField}>
              <Result outcome={value} angle={read.options.angle} size={20} />
            </View>
          )}
          {derivatives.map(({ order, look, failure }) => (
            <DerivativeRow
              key={order}
              {...look}
              name={line.name}
              order={order}
              failure={failure}
              options={read.options}
            />
          ))}
        </Fragment>
      ))}
      <Button
        command="graph.addFunction"
        icon="plus"
        disabled={!next}
        style={styles.start}
        onPress={add}
      />
    </Stack>
  );
};

const FunctionRow = memo(function FunctionRow({
  line: { entry, name, parameter },
  index,
  failure,
  isCurve,
  allowDerivatives,
  isNew,
  setWork,
  onInvestigate,
}) {
  const { t } = useTranslation();
  const title = `${name}(${parameter})`;
  const { change, remove } = useListItem({
    list: "functions",
    entry,
    index,
    title,
    setWork,
  });
  const derivativeItems = DERIVATIVE_SWITCHES.map((key) => ({
    label: t(`graph.${key}.${entry[key] ? "hide" : "draw"}`),
    icon: "slope-uphill",
    onPress: () => change({ [key]: !entry[key], visible: true }),
  }));
  const items = [
    ...(allowDerivatives ? derivativeItems : []),
    {
      label: t("graph.investigate"),
      icon: "magnify",
      disabled: !isCurve,
      onPress: () => {
        change({ visible: true });
        onInvestigate(entry.name);
      },
    },
    { label: t("graph.delete"), icon: "delete-outline", onPress: remove },
  ];

  return (
    <View style={styles.line}>
      <Touchable
        role="switch"
        label={t("graph.draw", { name })}
        aria-checked={entry.visible}
        style={styles.legend}
        onPress={() => change({ visible: !entry.visible })}
      >
        <Icon
          name={entry.visible ? "checkbox-marked" : "checkbox-blank-outline"}
          size={20}
          colour="muted"
        />
        <View style={styles.legendName}>
          <Text variant="strong">{title}</Text>
          <LineSample colour={entry.colour} dash={entry.dashStyle} />
        </View>
      </Touchable>
      <MathField
        autoFocus={isNew}
        hideLabel
        compact
        label={title}
        keys="formula"
        placeholder={index === 0 ? t("graph.example") : undefined}
        value={entry.expr}
        failure={
          OWN_REASONS.includes(failure?.reason)
            ? { message: t(`graph.errors.${failure.reason}`, failure) }
            : failure
        }
        style={styles.grow}
        onChange={(expr) => change({ expr })}
      />
      <Menu label={t("graph.options", { name })} title={title} items={items} />
    </View>
  );
});

const DerivativeRow = memo(function DerivativeRow({
  name,
  order,
  failure,
  options,
  ...look
}) {
  const { explain } = useMaths();
  const { exact } = useMemo(
    () => derivativeOf(applied(name, 0), { ...options, order }),
    [name, order, options],
  );
  const left = applied(name, order);
  if (failure)
    return (
      <Text variant="small" style={styles.underField}>
        {`${name}${PRIMES[order]}: ${explain(failure)}`}
      </Text>
    );
  return (
    <View style={styles.derivative}>
      <LineSample {...look} />
      <View style={styles.grow}>
        <Maths
          expr={exact ? Expr.node("equation", left, exact) : left}
          angle={options.angle}
          size={16}
        />
      </View>
    </View>
  );
});
