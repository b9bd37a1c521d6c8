import isEqual from "lodash.isequal";
import { memo } from "react";
import { Icon, Text, Touchable } from "../../../components/controls/index.js";
import { Maths } from "../../../components/maths/Maths.js";
import { useColours } from "../../../theme.js";
import { styles } from "./Tree.style.js";

export const PathRow = memo(function PathRow({
  number,
  name,
  place,
  expr,
  isWeighted,
  isChosen,
  speak,
  onChoose,
}) {
  const { grid } = useColours();
  const title = `${number}. ${name}`;

  return (
    <Touchable
      role="checkbox"
      isSymbolic={isWeighted}
      aria-checked={isChosen}
      label={expr ? `${title}: ${speak(expr)}` : title}
      style={[styles.path, { borderColor: grid }]}
      onPress={() => onChoose(place, !isChosen)}
    >
      <Icon
        name={isChosen ? "checkbox-marked" : "checkbox-blank-outline"}
        colour={isChosen ? "brand" : "muted"}
      />
      <Text style={styles.pathName}>{title}</Text>
      {expr && <Maths expr={expr} size={18} bold isSilent />}
    </Touchable>
  );
}, isEqual);
