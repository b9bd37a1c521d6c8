import { memo } from "react";
import { Platform, Pressable, View } from "react-native";
import { fromNeutral } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import {
  Icon,
  Text,
  useMeantPress,
  useSpokenLanguage,
} from "../controls/index.js";
import { styles } from "./KeyPad.style.js";
import { nameOfKey } from "./keys.js";

const LOOKS = {
  digit: { ground: "page", edge: "border", ink: "text", type: styles.large },
  letter: { ground: "page", edge: "border", ink: "text", type: styles.medium },
  operator: { ground: "tint", edge: "tint", ink: "brand", type: styles.large },
  primary: { ground: "brand", edge: "brand", ink: "onBrand" },
  plain: { ground: "fill", edge: "grid", ink: "text", type: styles.small },
  pressed: { ground: "text", edge: "text", ink: "page" },
};

// A key cannot grow with the system's text size and still fit the screen.
const LARGEST_SCALE = 1.25;

// As for a symbolic Touchable, a browser takes the name from the key's picture.
const IS_PICTURE = Platform.OS === "web";

/** The whole cell takes the tap; the gap between keys is only drawn. */
export const Key = memo(function Key({
  definition,
  second,
  span,
  isOn,
  onPress,
}) {
  const { t } = useLanguage();
  const colours = useColours();
  const look = LOOKS[definition.look ?? "plain"];
  const name = nameOfKey(definition, t);
  const press = useMeantPress(() => onPress(definition));

  return (
    <Pressable
      {...useSpokenLanguage()}
      role="button"
      aria-label={IS_PICTURE ? undefined : name}
      aria-expanded={definition.layer ? isOn : undefined}
      onPress={press}
      style={[styles.key, { flex: span }]}
    >
      {({ pressed }) => {
        const { ground, edge, ink } = pressed || isOn ? LOOKS.pressed : look;
        return (
          <View
            {...(IS_PICTURE && { role: "img", "aria-label": name })}
            style={[
              styles.cap,
              { backgroundColor: colours[ground], borderColor: colours[edge] },
            ]}
          >
            {second && (
              <Face {...second} ink={pressed ? ink : "brand"} isHint />
            )}
            <Face {...definition} ink={ink} type={look.type} />
          </View>
        );
      }}
    </Pressable>
  );
});

/** Small signs are plain letters moved up or down, which every font has. */
const Face = ({ icon, face, index, raised, lowered, ink, type, isHint }) => {
  const { language } = useLanguage();
  if (icon) return <Icon name={icon} colour={ink} />;
  const isLong = face.length + (raised?.length ?? 0) > 4;
  const text = {
    colour: ink,
    maxFontSizeMultiplier: isHint ? 1 : LARGEST_SCALE,
  };
  const small = (sign, style) =>
    sign && (
      <Text
        {...text}
        style={[isHint ? styles.hintScript : styles.script, style]}
      >
        {sign}
      </Text>
    );

  return (
    <View aria-hidden style={[styles.face, isHint && styles.hintFace]}>
      {small(index, styles.index)}
      <Text
        {...text}
        style={[
          styles.unbroken,
          isHint ? styles.hint : [type, isLong && styles.tiny],
        ]}
      >
        {fromNeutral(face, language)}
      </Text>
      {small(raised, styles.raised)}
      {small(lowered, styles.lowered)}
    </View>
  );
};
