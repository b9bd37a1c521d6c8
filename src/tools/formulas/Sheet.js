import { useDeferredValue } from "react";
import {
  Button,
  Choice,
  Heading,
  Row,
  Spoken,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { Maths } from "../../components/maths/Maths.js";
import { Pending } from "../../components/maths/Pending.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { Expr } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { inWords } from "./inWords.js";
import { LetteredFigure } from "./LetteredFigure.js";
import { equationOf, SHAPES } from "./shapes.js";
import { styles } from "./Sheet.style.js";
import { useBackFirst } from "./useBackFirst.js";
import { useWording } from "./useWording.js";
import { NOTATIONS } from "./work.js";

export const Sheet = ({ shape, notation, onNotation, onClose }) => {
  const { t } = useLanguage();
  useBackFirst(onClose);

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
      <LetteredFigure shape={shape} />
      <Choice
        hideLabel
        command="formulas.notation"
        label={t("formulas.notation")}
        value={notation}
        options={NOTATIONS.map((value) => ({
          value,
          label: t(`formulas.${value}`),
        }))}
        onChange={onNotation}
      />
      <Rules shape={shape} isInWords={notation === "inWords"} />
    </>
  );
};

// They start below the drawing, which need not wait for them.
const Rules = ({ shape, isInWords }) => {
  const { t } = useLanguage();
  const isReady = useDeferredValue(true, false);
  return (
    <Pending isPending={!isReady}>
      {isReady &&
        Object.entries(SHAPES[shape].rules).map(([caption, formulas]) => (
          <Stack key={caption}>
            <Text variant="small">{t(`formulas.rules.${caption}`)}</Text>
            {formulas.map((formula) => (
              <Formula
                key={formula}
                shape={shape}
                formula={formula}
                isInWords={isInWords}
              />
            ))}
          </Stack>
        ))}
    </Pending>
  );
};

const Formula = ({ shape, formula, isInWords }) => {
  const { t } = useLanguage();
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
    <Spoken role="math" label={speak(Expr.substitute(expr, spokenLetters))}>
      {isInWords ? (
        <Text aria-hidden style={styles.words}>
          {inWords(expr, { wordFor: meaningOf, divide: t("formulas.divide") })}
        </Text>
      ) : (
        <Maths expr={expr} angle="rad" size={24} bold isSilent />
      )}
    </Spoken>
  );
};
