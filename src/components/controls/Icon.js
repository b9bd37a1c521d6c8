import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColours } from "../../theme.js";
import { UNSPOKEN } from "./Text.js";

/** Always beside a name, so screen readers skip it. */
export const Icon = ({ name, size = 24, colour = "text" }) => (
  <MaterialCommunityIcons
    {...UNSPOKEN}
    name={name}
    size={size}
    color={useColours()[colour]}
  />
);
