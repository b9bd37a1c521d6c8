import { memo } from "react";
import { useColours } from "../../theme.js";
import { styles } from "./controls.style.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useLabelOf } from "./useLabelOf.js";

// Paper's own button cuts a long label short; this one wraps it.
export const Button = memo(function Button({
  icon,
  primary,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const label = useLabelOf()(props);
  const { brand, border, page } = useColours();
  const colour = primary ? "onBrand" : "text";
  const ground = primary
    ? { backgroundColor: brand, borderColor: brand }
    : { backgroundColor: page, borderColor: border };

  return (
    <Touchable {...props} label={label} style={[styles.button, ground, style]}>
      {icon && <Icon name={icon} size={20} colour={colour} />}
      <Text
        variant={primary ? "strong" : "body"}
        colour={colour}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.centred}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export const IconButton = ({
  icon,
  primary,
  colour = primary ? "onBrand" : "text",
  style,
  ...props
}) => {
  const label = useLabelOf()(props);
  const { brand } = useColours();

  return (
    <Touchable
      {...props}
      label={label}
      style={[styles.iconButton, primary && { backgroundColor: brand }, style]}
    >
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
};
