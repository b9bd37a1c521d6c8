import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";
import { useColours } from "../../theme.js";
import { UNSPOKEN } from "./Text.js";

/** Always beside a name, so screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 24, colour = "text" }) {
  return (
    <MaterialCommunityIcons
      {...UNSPOKEN}
      name={name}
      size={size}
      color={useColours()[colour]}
    />
  );
});
