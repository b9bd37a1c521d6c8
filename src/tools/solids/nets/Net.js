import { memo } from "react";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { readFields } from "../../../components/answers/readNumber.js";
import {
  Choice,
  Heading,
  Notice,
  Stack,
} from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { toFloat } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { readLength } from "../exactly.js";
import { Measure } from "../Measure.js";
import { netModels } from "./netModels.js";
import { netOf, NETS } from "./nets.js";

export const Net = ({ solid, lengths, setWork }) => {
  const { t } = useLanguage();
  const { letters } = NETS[solid];
  const { outcomes, values, prefersDecimal } = readFields(
    Object.fromEntries(letters.map((letter) => [letter, lengths[letter]])),
    readLength,
  );
  const net = values && netOf(solid, values);

  return (
    <>
      <SolidChoice solid={solid} setWork={setWork} />
      <NumberFields
        fields={letters.map((letter) => ({
          name: letter,
          label: t(`solids.nets.${solid}.${letter}`),
          value: lengths[letter],
          outcome: outcomes[letter],
        }))}
        onChange={(letter, text) =>
          setWork({ lengths: { ...lengths, [letter]: text } })
        }
      />
      {!net && <Notice>{t("solids.problems.incomplete")}</Notice>}
      {net?.area ? (
        <Unfolded
          solid={solid}
          models={netModels(
            solid,
            Object.fromEntries(
              letters.map((letter) => [letter, toFloat(values[letter])]),
            ),
          )}
          prefersDecimal={prefersDecimal}
          {...net}
        />
      ) : (
        <Result outcome={net} />
      )}
    </>
  );
};

const SolidChoice = memo(function SolidChoice({ solid, setWork }) {
  const { t } = useLanguage();
  return (
    <Choice
      command="solids.solid"
      label={t("solids.solid")}
      value={solid}
      options={Object.keys(NETS).map((value) => ({
        value,
        label: t(`solids.nets.${value}.name`),
      }))}
      onChange={(value) => setWork({ solid: value })}
    />
  );
});

const Unfolded = ({
  solid,
  models,
  measures,
  pieces,
  area,
  prefersDecimal,
}) => {
  const { t } = useLanguage();
  return (
    <>
      <Wireframe model={models.net} label={t(`solids.nets.${solid}.net`)} />
      <Stack>
        <Measure
          label={t("solids.surfaceArea")}
          exact={area}
          prefersDecimal={prefersDecimal}
        />
        {Object.entries(measures).map(([name, exact]) => (
          <Measure
            key={name}
            label={t(`solids.measures.${name}`)}
            exact={exact}
            prefersDecimal={prefersDecimal}
          />
        ))}
      </Stack>
      <Stack>
        <Heading variant="heading3">{t("solids.pieceAreas")}</Heading>
        {pieces.map(
          (
            { count, shape, letters: [first, second, third], area: exact },
            i,
          ) => (
            <Measure
              key={i}
              size={20}
              label={t(`solids.pieces.${shape}`, {
                count,
                first,
                second,
                third,
              })}
              exact={exact}
              prefersDecimal={prefersDecimal}
            />
          ),
        )}
      </Stack>
      <Wireframe
        key={solid}
        model={models.solid}
        height={240}
        label={t("solids.folded", { name: t(`solids.nets.${solid}.name`) })}
      />
    </>
  );
};
