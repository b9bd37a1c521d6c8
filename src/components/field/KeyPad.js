import { memo, useCallback, useState } from "react";
import { View } from "react-native";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { FunctionList } from "./FunctionList.js";
import { Key } from "./Key.js";
import { styles } from "./KeyPad.style.js";
import { layerAfter, secondKeyAt } from "./pads.js";
import { usePadLayout } from "./usePadLayout.js";

/** Draws a pad from pads.js. It switches layers itself; `onPress` gets the other keys. */
export const KeyPad = memo(function KeyPad({ pad, isInline, onPress }) {
  const { t } = useLanguage();
  const { padStyle, rowStyle } = usePadLayout(isInline);
  const { allowDerivatives } = useRestrictions();
  const [chosen, setChosen] = useState("main");
  const [isListOpen, setListOpen] = useState(false);
  const layer = chosen in pad ? chosen : "main";
  const isOffered = (key) => allowDerivatives || !key.isCalculus;

  const press = useCallback(
    (key) => {
      setChosen((now) => layerAfter(now, key));
      if (key.action === "list") setListOpen(true);
      else if (!key.layer) onPress(key);
    },
    [onPress],
  );

  return (
    <View
      role="group"
      aria-label={t("field.pad")}
      style={[styles.pad, padStyle]}
    >
      {pad[layer].map((row, top) => (
        <View key={top} style={[styles.row, rowStyle]}>
          {row.map(({ key, span }, left) =>
            isOffered(key) ? (
              // Keyed by place, so that the focus stays when the layer changes.
              <Key
                key={left}
                definition={key}
                second={
                  layer === "main" ? secondKeyAt(pad, top, left) : undefined
                }
                span={span}
                isOn={key.layer === layer}
                onPress={press}
              />
            ) : (
              <View key={left} style={{ flex: span }} />
            ),
          )}
        </View>
      ))}
      {isListOpen && (
        <FunctionList
          isOffered={isOffered}
          onPress={onPress}
          onClose={() => setListOpen(false)}
        />
      )}
    </View>
  );
});
