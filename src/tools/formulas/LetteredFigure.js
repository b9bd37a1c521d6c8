import { memo, useState } from "react";
import { Row, Text, Touchable } from "../../components/controls/index.js";
import { SideBySide } from "../../components/wireframe/SideBySide.js";
import { Wireframe } from "../../components/wireframe/Wireframe.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { MODELS, SHAPES } from "./shapes.js";
import { styles } from "./Sheet.style.js";
import { useWording } from "./useWording.js";

/** A shape's drawing, with a button per letter that highlights and names its part. */
export const LetteredFigure = memo(function LetteredFigure({ shape }) {
  const { t } = useLanguage();
  const [chosen, setChosen] = useState();
  const { meaningOf, nameOf } = useWording(shape);
  const description = [
    t(`formulas.drawings.${shape}`),
    chosen &&
      t("formulas.highlighted", {
        letter: nameOf(chosen),
        meaning: meaningOf(chosen),
      }),
  ];

  return (
    <SideBySide>
      <Wireframe
        model={MODELS[shape]}
        highlight={chosen}
        height={224}
        label={description.filter(Boolean).join(" ")}
      />
      <>
        <Row style={styles.letters}>
          {Object.keys(SHAPES[shape].letters).map((letter) => (
            <Letter
              key={letter}
              shape={shape}
              letter={letter}
              isChosen={letter === chosen}
              onChoose={setChosen}
            />
          ))}
        </Row>
        <Text
          variant={chosen ? "strong" : "body"}
          colour={chosen ? "brand" : "muted"}
          style={styles.meaning}
        >
          {chosen
            ? t("formulas.letter", {
                letter: chosen,
                meaning: meaningOf(chosen),
              })
            : t("formulas.tapALetter")}
        </Text>
      </>
    </SideBySide>
  );
});

const Letter = memo(function Letter({ shape, letter, isChosen, onChoose }) {
  const { t } = useLanguage();
  const { meaningOf, nameOf } = useWording(shape);
  const { border, brand } = useColours();
  const look = isChosen
    ? { backgroundColor: brand, borderColor: brand }
    : { borderColor: border };
  return (
    <Touchable
      label={t("formulas.letter", {
        letter: nameOf(letter),
        meaning: meaningOf(letter),
      })}
      onPress={() => onChoose(isChosen ? undefined : letter)}
      role="checkbox"
      aria-checked={isChosen}
      style={[styles.letter, look]}
    >
      <Text
        colour={isChosen ? "onBrand" : "text"}
        style={[styles.letterText, isChosen && styles.chosenLetterText]}
      >
        {letter}
      </Text>
    </Touchable>
  );
});
