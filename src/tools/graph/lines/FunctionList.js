import { Fragment, memo, useMemo, useState } from "react";
import { View } from "react-native";
import { saySolution, saySolutionSet } from "../../../audio/marked.js";
import { capitalised } from "../../../audio/sentences.js";
import {
  Button,
  Spoken,
  Stack,
  Text,
} from "../../../components/controls/index.js";
import { Maths } from "../../../components/maths/Maths.js";
import { Result } from "../../../components/maths/Result.js";
import { LineSample } from "../../../components/plot/LineSample.js";
import { hasArrivedByKeys } from "../../../device/focus";
import { derivativeOf, Expr } from "../../../engine/index.js";
import { PRIMES } from "../../../language/scripts.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { styles } from "../Graph.style.js";
import { blankFunction, withItem } from "../work.js";
import { absenceOf } from "./buildGraph.js";
import { FunctionRow } from "./FunctionRow.js";
import { applied } from "./readFormula.js";

/** `children` come between the last line and the button that adds one. */
export const FunctionList = ({
  graph,
  voiceOf,
  setWork,
  onEdit,
  onInvestigate,
  children,
}) => {
  const { rows, read } = graph;
  // By Tab an empty first line is far away. For a thumb, its key pad would hide the panel.
  const [added, setAdded] = useState(() => {
    const first = rows[0]?.line.entry;
    return hasArrivedByKeys() && !first?.expr ? first?.name : undefined;
  });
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
            onEdit={onEdit}
            onInvestigate={onInvestigate}
          />
          {value && (
            <View style={styles.underField}>
              <Value outcome={value} angle={read.options.angle} />
            </View>
          )}
          <Solution
            inequality={graph.inequalities.find(
              ({ name }) => name === line.name,
            )}
            voiceOf={voiceOf}
          />
          {derivatives.map(({ order, look, failure }) => (
            <DerivativeRow
              key={order}
              {...look}
              name={line.name}
              letter={line.parameter}
              order={order}
              isDrawn={!failure}
              options={read.options}
            />
          ))}
        </Fragment>
      ))}
      {children}
      <AddFunction read={read} setWork={setWork} onAdd={setAdded} />
    </Stack>
  );
};

/** That f′(2) does not exist is an answer, and no error. */
const Value = ({ outcome, angle }) => {
  const { t } = useLanguage();
  const { error } = outcome;
  if (!error) return <Result outcome={outcome} angle={angle} size={20} />;
  const key =
    error === "doesNotExist" ? `maths.errors.${error}` : absenceOf(outcome);
  return <Text variant="strong">{capitalised(t(key))}</Text>;
};

const Solution = ({ inequality, voiceOf }) =>
  inequality && (
    <Spoken
      role="note"
      label={saySolution(inequality, voiceOf())}
      style={styles.underField}
    >
      <Text aria-hidden variant="strong">
        {saySolutionSet(inequality, voiceOf({ isWritten: true }))}
      </Text>
    </Spoken>
  );

const AddFunction = memo(function AddFunction({ read, setWork, onAdd }) {
  const next = blankFunction([
    ...read.lines.flatMap(({ name, entry }) => [name, entry.name]),
    ...read.letters,
  ]);
  const add = () => {
    onAdd(next.name);
    setWork(({ functions }) => ({ functions: withItem(functions, next) }));
  };
  return (
    <Button
      command="graph.addFunction"
      icon="plus"
      disabled={!next}
      style={styles.start}
      onPress={add}
    />
  );
});

const DerivativeRow = memo(function DerivativeRow({
  name,
  letter,
  order,
  isDrawn,
  options,
  ...look
}) {
  const { t } = useLanguage();
  const { exact } = useMemo(
    () =>
      isDrawn ? derivativeOf(applied(name, 0), { ...options, order }) : {},
    [name, order, options, isDrawn],
  );
  const left = applied(name, order);
  if (!isDrawn)
    return (
      <Text variant="small" style={styles.underField}>
        {`${name}${PRIMES[order]}: ${t("graph.errors.cannotDraw")}`}
      </Text>
    );
  return (
    <View style={styles.derivative}>
      <LineSample {...look} />
      <View style={styles.grow}>
        <Maths
          expr={Expr.substitute(
            exact ? Expr.node("equation", left, exact) : left,
            { x: Expr.variable(letter) },
          )}
          angle={options.angle}
          size={16}
        />
      </View>
    </View>
  );
});
