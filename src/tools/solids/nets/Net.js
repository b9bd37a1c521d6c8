import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choice, Heading } from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { toFloat } from "../../../engine/index.js";
import { areAllRead, hasDecimals, readLength } from "../exactly.js";
import { NumberRow } from "../NumberRow.js";
import { Obstacle } from "../Obstacle.js";
import { netModels } from "./netModels.js";
import { netOf, NETS } from "./nets.js";

export const Net = ({ solid, lengths, setWork }) => {
  const { t } = useTranslation();
  const { letters } = NETS[solid];
  const outcomes = letters.map((letter) => readLength(lengths[letter]));
  const byLetter = (convert) =>
    Object.fromEntries(
      letters.map((letter, i) => [letter, convert(outcomes[i].exact)]),
    );
  const net = areAllRead(outcomes)
    ? netOf(
        solid,
        byLetter((exact) => exact),
      )
    : { problem: "incomplete" };

  return (
    <>
      <Choice
        label={t("solids.solid")}
        value={solid}
        options={Object.keys(NETS).map((value) => ({
          value,
          label: t(`solids.nets.${value}.name`),
        }))}
        onChange={(value) => setWork({ solid: value })}
      />
      <NumberRow
        fields={letters.map((letter, i) => ({
          label: t(`solids.nets.${solid}.${letter}`),
          value: lengths[letter],
          outcome: outcomes[i],
          onChange: (text) =>
            setWork({ lengths: { ...lengths, [letter]: text } }),
        }))}
      />
      <Obstacle {...net} />
      {net.area && (
        <Unfolded
          solid={solid}
          models={netModels(solid, byLetter(toFloat))}
          prefersDecimal={hasDecimals(outcomes)}
          {...net}
        />
      )}
    </>
  );
};

const Unfolded = ({
  solid,
  models,
  measures,
  pieces,
  area,
  prefersDecimal,
}) => {
  const { t } = useTranslation();
  return (
    <>
      <Wireframe model={models.net} label={t(`solids.nets.${solid}.net`)} />
      <View>
        <Result
          label={t("solids.surfaceArea")}
          outcome={{ exact: area, prefersDecimal }}
        />
        {Object.entries(measures).map(([name, exact]) => (
          <Result
            key={name}
            label={t(`solids.measures.${name}`)}
            outcome={{ exact, prefersDecimal }}
          />
        ))}
      </View>
      <View>
        <Heading variant="heading3">{t("solids.pieceAreas")}</Heading>
        {pieces.map(
          (
            { count, shape, letters: [first, second, third], area: exact },
            i,
          ) => (
            <Result
              key={i}
              size={20}
              label={t(`solids.pieces.${shape}`, {
                count,
                first,
                second,
                third,
              })}
              outcome={{ exact, prefersDecimal }}
            />
          ),
        )}
      </View>
      <Wireframe
        key={solid}
        model={models.solid}
        height={240}
        label={t("solids.folded", { name: t(`solids.nets.${solid}.name`) })}
      />
    </>
  );
};
