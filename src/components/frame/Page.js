import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { SectionList, View } from "react-native";
import { announceNext } from "../../device/announce";
import { enterScreen } from "../../device/focus";
import { namePage } from "../../device/page";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Heading, Scroller } from "../controls/index.js";
import { useUndoUntilLeft } from "../controls/messages.js";
import { UndoBar } from "../controls/UndoBar.js";
import { useCommand } from "../shortcuts/useCommand.js";
import { styles } from "./frame.style.js";
import { ShortcutSheet } from "./ShortcutSheet.js";

/** A titled screen with one scrolling column. */
export const Page = ({ title, children }) => (
  <Screen title={title}>
    <Column>
      <Heading level={1}>{title}</Heading>
      {children}
    </Column>
    <UndoBar />
  </Screen>
);

/** A Page for a long list, which takes SectionList's props. `children` stand above it. */
export const ListPage = ({ title, children, ...props }) => (
  <Screen title={title}>
    <SectionList
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.column}>
          <Heading level={1}>{title}</Heading>
          {children}
        </View>
      }
      {...props}
    />
    <UndoBar />
  </Screen>
);

export const Screen = ({ title, children }) => {
  const { t } = useLanguage();
  const { page } = useColours();
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  const view = useRef(null);

  useUndoUntilLeft();
  useCommand("frame.shortcuts", () => setShowsShortcuts(true));
  useEffect(() => namePage(t("app.pageTitle", { title })), [t, title]);
  // Screen readers can miss a focus that moves while the old screen goes.
  useLayoutEffect(() => announceNext(title), [title]);
  useEffect(() => enterScreen(view.current), []);

  return (
    <View
      ref={view}
      role="main"
      aria-label={title}

      style={[styles.fill, { backgroundColor: page }]}
    >
      {children}
      {showsShortcuts && (
        <ShortcutSheet onClose={() => setShowsShortcuts(false)} />
      )}
    </View>
  );
};

export const Column = ({ ref, children }) => (
  <Scroller ref={ref} contentContainerStyle={styles.page}>
    <View style={styles.column}>{children}</View>
  </Scroller>
);
