import { useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useColours } from "../../theme.js";
import { useCommand } from "../shortcuts/useCommand.js";
import { keepCaretProps, reveal } from "./caret";
import { DockContext } from "./dock.js";
import { KeyPad } from "./KeyPad.js";
import { styles } from "./KeyPadDock.style.js";
import { usePadLayout } from "./usePadLayout.js";

/**
 * Shows the key pad of the MathField in use, below `children` or beside them.
 * `scrollRef` is the ScrollView that holds the fields, if there is one. In a
 * dialog, `isInline` puts the pad in the flow, right after `children`.
 */
export const KeyPadDock = ({ scrollRef, isInline, children }) => {
  const { isBeside } = usePadLayout(isInline);

  const inUse = useRef(null);
  const [active, setActive] = useState(null);

  const dock = useMemo(
    () => ({
      scrollRef,
      show: (field, pad) => {
        inUse.current = field;
        setActive((now) => (now?.field === field ? now : { field, pad }));
      },
      hide: (field = inUse.current) => {
        if (field !== inUse.current) return;
        inUse.current = null;
        setActive(null);
      },
      isShown: () => inUse.current !== null,
      keepInView: () => {
        const { view, around } = inUse.current?.current ?? {};
        if (view) reveal(view, around ?? view, scrollRef?.current);
      },
    }),
    [scrollRef],
  );

  return (
    <DockContext value={dock}>
      <View style={[!isInline && styles.fill, isBeside && styles.dockBeside]}>
        <View style={!isInline && styles.fill} onLayout={dock.keepInView}>
          {children}
        </View>
        {active && (
          <DockedPad {...active} isInline={isInline} onHide={dock.hide} />
        )}
      </View>
    </DockContext>
  );
};

const DockedPad = ({ field, pad, isInline, onHide }) => {
  const colours = useColours();
  const { isBeside } = usePadLayout(isInline);
  useCommand("field.hide", () => onHide());

  const press = useCallback(
    (key) => (key.action === "hide" ? onHide() : field.current.press(key)),
    [field, onHide],
  );

  return (
    <View
      {...keepCaretProps(() => field.current.focus())}
      style={[
        isBeside ? styles.padBeside : styles.padBelow,
        isInline && styles.padInline,
        { backgroundColor: colours.page, borderColor: colours.grid },
      ]}
    >
      <KeyPad pad={pad} isInline={isInline} onPress={press} />
    </View>
  );
};
