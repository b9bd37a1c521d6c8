import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Choice,
  Heading,
  Row,
  Stack,
  Text,
  Touchable,
} from "../../components/controls/index.js";
import { Maths } from "../../components/maths/Maths.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { Wireframe } from "../../components/wireframe/Wireframe.js";
import { Expr } from "../../engine/index.js";
import { useColours } from "../../theme.js";
import { inWords } from "./inWords.js";
import { equationOf, MODELS, SHAPES } from "./shapes.js";
import { styles } from "./Sheet.style.js";
import { NOTATIONS } from "./work.js";

/** A letter's meaning, and its spoken name, which tells R from r. */
const useWording = (shape) => {
  const { t } = useTranslation();
  const { letters } = SHAPES[shape];
  const hasSmallTwin = (letter) =>
    letter !== letter.toLowerCase() && letter.toLowerCase() in letters;
  return {
    meaningOf: (letter) =>
      t(`formulas.meanings.${letters[letter]}`, { letter }),
    nameOf: (letter) =>
      hasSmallTwin(letter) ? t("formulas.capital", { letter }) : letter,
  };
};

export const Sheet = ({ shape, notation, onNotation, onClose }) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState();
  const { meaningOf, nameOf } = useWording(shape);
  const { letters, rules } = SHAPES[shape];
  const description = [
    t(`formulas.drawings.${shape}`),
    chosen &&
      t("formulas.highlighted", {
        letter: nameOf(chosen),
        meaning: meaningOf(chosen),
      }),
  ];

  return (
    <>
      <Row style={styles.header}>
        <Heading style={styles.title}>{t(`formulas.shapes.${shape}`)}</Heading>
        <Button
          command="formulas.allShapes"
          icon="shape-outline"
          onPress={onClose}
        />
      </Row>
      <Stack>
        <Wireframe
          model={MODELS[shape]}
          highlight={chosen}
          height={224}
          label={description.filter(Boolean).join(" ")}
        />
        <Row style={styles.letters}>
          {Object.keys(letters).map((letter) => (
            <Letter
              key={letter}
              letter={letter}
              label={t("formulas.letter", {
                letter: nameOf(letter),
                meaning: meaningOf(letter),
              })}
              isChosen={letter === chosen}
              onPress={() => setChosen(letter === chosen ? undefined : letter)}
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
      </Stack>
      <Choice
        hideLabel
        label={t("formulas.notation")}
        value={notation}
        options={NOTATIONS.map((value) => ({
          value,
          label: t(`formulas.${value}`),
        }))}
        onChange={onNotation}
      />
      {Object.entries(rules).map(([caption, formulas]) => (
        <Stack key={caption}>
          <Text variant="small">{t(`formulas.rules.${caption}`)}</Text>
          {formulas.map((formula) => (
            <Formula
              key={formula}
              shape={shape}
              formula={formula}
              isInWords={notation === "inWords"}
            />
          ))}
        </Stack>
      ))}
    </>
  );
};

const Letter = ({ letter, isChosen, ...props }) => {
  const { border, brand } = useColours();
  const look = isChosen
    ? { backgroundColor: brand, borderColor: brand }
    : { borderColor: border };
  return (
    <Touchable
      {...props}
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
};

const Formula = memo(function Formula({ shape, formula, isInWords }) {
  const { t } = useTranslation();
  const { speak } = useMaths("rad");
  const { meaningOf, nameOf } = useWording(shape);
  const expr = equationOf(formula);
  const spokenLetters = Object.fromEntries(
    Expr.variablesOf(expr).map((letter) => [
      letter,
      Expr.variable(isInWords ? meaningOf(letter) : nameOf(letter)),
    ]),
  );
  return (
    <View
      accessible
      role="math"
      aria-label={speak(Expr.substitute(expr, spokenLetters))}
    >
      {isInWords ? (
        <Text aria-hidden style={styles.words}>
          {inWords(expr, { wordFor: meaningOf, divide: t("formulas.divide") })}
        </Text>
      ) : (
        <Maths expr={expr} angle="rad" size={24} bold isSilent />
      )}
    </View>
  );
});
