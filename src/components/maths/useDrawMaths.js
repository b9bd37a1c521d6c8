import { Platform, useWindowDimensions } from "react-native";
import { speak } from "../../language/speech/speak.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { enlarged, skewOf } from "./boxes.js";
import { centredOnAxis, drawBox } from "./drawBox.js";
import { View } from "./elements";
import { styles } from "./Maths.style.js";
import { typeset } from "./typeset.js";

// A browser reads a label only on an element with a role; a phone would add "image".
const ROLE = Platform.select({ web: "img" });

const isLoneSign = ({ spans }) =>
  spans?.length === 1 && spans[0].value.length <= 3;

/** Returns a function from the props of Maths to its view, for drawing many at once. */
export const useDrawMaths = () => {
  const { language } = useLanguage();
  const { fontScale } = useWindowDimensions();
  const colours = useColours();

  return function drawMaths(
    { expr, angle, size = 20, bold, colour, prefix, isSilent, style },
    key,
  ) {
    const pen = { colour: colour ?? colours.text, isBold: bold };
    const scaled = enlarged(size, fontScale);
    const box = typeset(expr, { language, angle, prefix, size: scaled });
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
    const skew = skewOf(box, scaled);

    return (
      <View
        key={key}
        style={[styles.line, isSigned && styles.unwrapped, style]}
        {...name}
      >
        {items.map((item, i) =>
          drawBox(item, pen, i, [
            centredOnAxis(item, skew),
            isSigned && i === 0 && styles.rigid,
          ]),
        )}
      </View>
    );
  };
};
