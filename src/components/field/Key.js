import { memo } from "react";
import { Platform, Pressable, View } from "react-native";
import { fromNeutral, spellingOf } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Icon, Text } from "../controls/index.js";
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
export const Key = memo(function Key({ definition, span, isOn, onPress }) {
  const { t } = useLanguage();
  const colours = useColours();
  const look = LOOKS[definition.look ?? "plain"];
  const name = nameOfKey(definition, t);

  return (
    <Pressable
      role="button"
      aria-label={IS_PICTURE ? undefined : name}
      aria-expanded={definition.layer ? isOn : undefined}
      onPress={() => onPress(definition)}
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
            <Face {...definition} ink={ink} type={look.type} />
          </View>
        );
      }}
    </Pressable>
  );
});

const Face = ({ icon, face, raised, ink, type }) => {
  const { language } = useLanguage();
  if (icon) return <Icon name={icon} colour={ink} />;
  const isLong = face.length + (raised?.length ?? 0) > 4;
  const text = { colour: ink, maxFontSizeMultiplier: LARGEST_SCALE };

  return (
    <View aria-hidden style={styles.face}>
      <Text {...text} style={[type, isLong && styles.tiny]}>
        {fromNeutral(spellingOf(face, language), language)}
      </Text>
      {raised && (
        <Text {...text} style={styles.raised}>
          {raised}
        </Text>
      )}
    </View>
  );
};
