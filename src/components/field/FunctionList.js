import { View } from "react-native";
import { marksOf } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  Dialog,
  Heading,
  Text,
  Touchable,
  useCloseFirst,
} from "../controls/index.js";
import { styles } from "./KeyPad.style.js";
import { nameOfKey, textOfKey } from "./keys.js";
import { FUNCTION_GROUPS } from "./pads.js";

/** "binompdf(n, p, k)". */
const signatureOf = (key, t, language) => {
  const places = t(`field.signatures.${key.signature}`).split(" ");
  const separator = `${marksOf(language).separator} `;
  return `${textOfKey(key, language)}${places.join(separator)})`;
};

/** The functions that have no key of their own, by name. `isOffered` may leave some out. */
export const FunctionList = ({ isOffered, onPress, onClose }) => {
  const { t, language } = useLanguage();
  const { closeAndRun, dialogProps } = useCloseFirst(onClose);

  return (
    <Dialog title={t("field.keys.list")} {...dialogProps}>
      {Object.entries(FUNCTION_GROUPS).map(([group, keys]) => (
        <View key={group}>
          <Heading level={3}>{t(`field.groups.${group}`)}</Heading>
          {keys.filter(isOffered).map((key) => {
            const name = nameOfKey(key, t);
            const signature = signatureOf(key, t, language);
            return (
              <Touchable
                key={key.id}
                label={`${name} ${signature}`}
                style={styles.listed}
                onPress={() => closeAndRun(() => onPress(key))}
              >
                <Text>{name} </Text>
                <Text variant="small">{signature}</Text>
              </Touchable>
            );
          })}
        </View>
      ))}
    </Dialog>
  );
};
