import { Expr } from "../../engine/index.js";
import {
  intervalParts,
  prefixOf,
  speakInterval,
} from "../../language/intervals.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Copyable, Row, Text } from "../controls/index.js";
import { Maths } from "../maths/Maths.js";
import { useMaths } from "../maths/useMaths.js";
import { styles } from "./solutions.style.js";

const isText = (part) => typeof part === "string";

/**
 * One of the engine's intervals as a bold inequality, which copies on a tap.
 * `isSecond` is for a further form of it.
 */
export const Interval = ({ name, interval, angle, isSecond }) => {
  const { t } = useLanguage();
  const { print, speak } = useMaths(angle);
  const parts = intervalParts(Expr.variable(name), interval);
  const signStyle = isSecond ? styles.second : styles.large;

  return (
    <Copyable
      label={speakInterval(name, interval, speak, t)}
      getText={() => parts.map((it) => (isText(it) ? it : print(it))).join(" ")}
    >
      <Row>
        {parts.map((part, i) =>
          isText(part) ? (
            <Text key={i} style={signStyle}>
              {part}
            </Text>
          ) : (
            <Maths
              key={i}
              expr={part}
              prefix={prefixOf(part, interval)}
              angle={angle}
              size={isSecond ? 18 : 24}
              bold={!isSecond}
              isSilent
            />
          ),
        )}
      </Row>
    </Copyable>
  );
};
