import { useMemo } from "react";
import { deferred } from "../../../components/answers/deferred.js";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { readFields } from "../../../components/answers/readNumber.js";
import { Notice, Stack, Text } from "../../../components/controls/index.js";
import { MathField } from "../../../components/field/MathField.js";
import { Result } from "../../../components/maths/Result.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { useSearchAtOnce } from "../../../components/useSearch.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useRestrictions } from "../../../state/assessment/restrictions.js";
import { readCoordinate } from "../exactly.js";
import { readFormula, searchRevolution } from "./revolution.js";
import { revolutionModel } from "./revolutionModel.js";

export const SolidOfRevolution = ({ revolution, setWork }) => {
  const { t } = useLanguage();
  const { outcomes, values, prefersDecimal } = useMemo(
    () =>
      readFields(revolution, (text, name) =>
        name === "formula" ? readFormula(text) : readCoordinate(text),
      ),
    [revolution],
  );
  const field = (name) => ({
    label: t(`solids.${name}`),
    value: revolution[name],
  });
  const change = (name, text) =>
    setWork({ revolution: { ...revolution, [name]: text } });

  return (
    <>
      <MathField
        {...field("formula")}
        keys="formula"
        letters="x"
        failure={outcomes.formula}
        onChange={(text) => change("formula", text)}
      />
      <NumberFields
        fields={["from", "to"].map((name) => ({
          ...field(name),
          name,
          outcome: outcomes[name],
        }))}
        onChange={change}
      />
      {values ? (
        <Solid given={values} prefersDecimal={prefersDecimal} />
      ) : (
        <Notice>{t("solids.problems.incomplete")}</Notice>
      )}
    </>
  );
};

const Solid = deferred(function Solid({ given, prefersDecimal }) {
  const { t } = useLanguage();
  const { speak } = useMaths("rad");
  const { allowDerivatives } = useRestrictions();
  const found = useSearchAtOnce(
    searchRevolution,
    useMemo(() => ({ ...given, allowDerivatives }), [given, allowDerivatives]),
  );
  if (!found) return <Text>{t("maths.working")}</Text>;
  const { volume, undefinedAt, ...failure } = found;
  if (undefinedAt)
    return <Gap {...undefinedAt} prefersDecimal={prefersDecimal} />;
  if (!volume) return <Result outcome={failure} />;

  const model = revolutionModel(given);
  return (
    <>
      <Result
        label={t("solids.volume")}
        outcome={{
          ...volume,
          prefersDecimal: prefersDecimal || volume.prefersDecimal,
        }}
        angle="rad"
      />
      {model ? (
        <Stack>
          <Wireframe
            model={model}
            label={t("solids.revolutionDrawing", {
              formula: speak(given.formula),
              from: speak(given.from),
              to: speak(given.to),
            })}
          />
          <Text variant="small">
            {t("solids.revolutionCaption")}{" "}
            {model.isStretched && t("solids.stretched")}
          </Text>
        </Stack>
      ) : (
        <Notice>{t("solids.problems.notDrawable")}</Notice>
      )}
    </>
  );
});

const Gap = ({ exact, value, prefersDecimal }) => {
  const { t } = useLanguage();
  return (
    <Stack>
      <Notice>{t("solids.problems.undefinedSomewhere")}</Notice>
      <Result
        label={t("solids.undefinedAt")}
        outcome={exact ? { exact, prefersDecimal } : { approximately: value }}
        angle="rad"
      />
    </Stack>
  );
};
