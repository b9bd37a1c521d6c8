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
 * `scrollRef` is the ScrollView that holds the fields, if there is one.
 */
export const KeyPadDock = ({ scrollRef, children }) => {
  const { isBeside } = usePadLayout();
  const areaRef = useRef(null);
  const [active, setActive] = useState(null);

  const dock = useMemo(
    () => ({
      scrollRef,
      show: (field, pad) =>
        setActive((now) => (now?.field === field ? now : { field, pad })),
      hide: (field) =>
        setActive((now) => (field && now?.field !== field ? now : null)),
      reveal: (view) =>
        reveal(view, { area: areaRef.current, scroller: scrollRef?.current }),
    }),
    [scrollRef],
  );

  return (
    <DockContext value={dock}>
      <View style={[styles.dock, isBeside && styles.dockBeside]}>
        <View
          ref={areaRef}
          style={styles.area}
          onLayout={() => active?.field.current?.reveal()}
        >
          {children}
        </View>
        {active && <DockedPad {...active} onHide={dock.hide} />}
      </View>
    </DockContext>
  );
};

const DockedPad = ({ field, pad, onHide }) => {
  const colours = useColours();
  const { isBeside } = usePadLayout();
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
        { backgroundColor: colours.page, borderColor: colours.grid },
      ]}
    >
      <KeyPad pad={pad} onPress={press} />
    </View>
  );
};
