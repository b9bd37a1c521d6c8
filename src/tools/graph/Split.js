import { useState } from "react";
import { View } from "react-native";
import { IconButton, Scroller } from "../../components/controls/index.js";
import { useDock } from "../../components/field/dock.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles } from "./Graph.style.js";

const SIDE_BY_SIDE_WIDTH = 540;

/**
 * The canvas above a scrolling panel, or beside one that can be folded away. Its
 * `buttons` have a strip of their own, so that they cover no label or curve.
 * The panel grows while it `hasQuestion`, so that the answers stay above the key pad.
 */
export const Split = ({ canvas, buttons, toolbar, hasQuestion, children }) => {
  const { t } = useLanguage();
  const { scrollRef, keepInView } = useDock();
  const { grid } = useColours();
  const [isWide, setWide] = useState(false);
  const [wantsRoom, setWantsRoom] = useState(false);
  const isFolded = isWide && wantsRoom;
  const measure = ({ nativeEvent: { layout } }) =>
    setWide(layout.width >= SIDE_BY_SIDE_WIDTH && layout.width > layout.height);

  return (
    <View style={[styles.grow, isWide && styles.wide]} onLayout={measure}>
      <View style={[styles.grow, styles.wide]}>
        <View style={styles.grow}>{canvas}</View>
        <Scroller
          style={[styles.strip, { borderColor: grid }]}
          contentContainerStyle={styles.stripContent}
        >
          {isWide && (
            <IconButton
              command="graph.fullWidth"
              icon={isFolded ? "chevron-double-left" : "chevron-double-right"}
              label={t(isFolded ? "graph.showPanel" : "graph.fullWidth")}
              style={styles.fold}
              onPress={() => setWantsRoom(!wantsRoom)}
            />
          )}
          {buttons}
        </Scroller>
      </View>
      <View
        style={[
          isWide ? styles.panelBeside : styles.panelBelow,
          !isWide && hasQuestion && styles.panelWithQuestion,
          isFolded && styles.folded,
          { borderColor: grid },
        ]}
      >
        <View style={styles.toolbar}>{toolbar}</View>
        <Scroller
          ref={scrollRef}
          contentContainerStyle={styles.panel}
          onLayout={keepInView}
        >
          {children}
        </Scroller>
      </View>
    </View>
  );
};
