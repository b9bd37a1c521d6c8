import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, useWindowDimensions } from "react-native";
import { speak } from "../../language/speech/speak.js";
import { useColours } from "../../theme.js";
import { centredOnAxis, drawBox } from "./drawBox.js";
import { styles } from "./Maths.style.js";
import { typeset } from "./typeset.js";

// A browser reads a label only on an element with a role; a phone would add "image".
const ROLE = Platform.select({ web: "img" });

const isLoneSign = ({ spans }) =>
  spans?.length === 1 && spans[0].value.length <= 3;

/**
 * An expression set as in a textbook, with one spoken name. `prefix` is "=",
 * "≈" or a word. `isSilent` hides it from screen readers, inside something with a name.
 */
export const Maths = memo(function Maths({
  expr,
  angle,
  size = 20,
  bold = false,
  colour,
  prefix,
  isSilent = false,
}) {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const { fontScale } = useWindowDimensions();
  const colours = useColours();
  const pen = { colour: colour ?? colours.text, isBold: bold };
  const box = typeset(expr, {
    language,
    angle,
    prefix,
    size: size * fontScale,
  });

  const name = isSilent
    ? { "aria-hidden": true }
    : {
        accessible: true,
        role: ROLE,
        "aria-label": speak(expr, { language, angle, prefix }),
      };

  const items = box.items ?? [box];
  // A lone sign stays beside its fraction, whose numbers wrap by themselves.
  const isSigned = items.length === 2 && isLoneSign(items[0]);

  return (
    <View style={[styles.line, isSigned && styles.unwrapped]} {...name}>
      {items.map((item, i) =>
        drawBox(item, pen, i, [
          centredOnAxis(item),
          isSigned && i === 0 && styles.rigid,
        ]),
      )}
    </View>
  );
});
