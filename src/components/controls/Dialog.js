import { useEffect, useLayoutEffect, useState } from "react";
import { Modal, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { letKeysScroll } from "../../device/focus";
import { KeyListener } from "../../device/KeyListener";
import { renderAtOnce } from "../../device/page";
import { enterOwnWindow } from "../../device/presence";
import { useColours } from "../../theme.js";
import {
  createScope,
  dialogScopes,
  handleKey,
  ScopeContext,
} from "../shortcuts/scopes.js";
import { AboveKeyboard } from "./AboveKeyboard.js";
import { IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Scroller } from "./Layout.js";
import { Heading } from "./Text.js";

/**
 * For a dialog that closes to run an action. iOS opens no other dialog, picker
 * or share sheet until this one has gone, so there the action waits for that.
 */
export const useCloseFirst = (onClose) => {
  const [waiting, setWaiting] = useState(null);
  const finish = (action) => {
    // Closing moves the focus, which must not leave a dialog that the action opens.
    renderAtOnce(onClose);
    action();
  };

  return {
    closeAndRun: (action) =>
      Platform.OS === "ios" ? setWaiting({ action }) : finish(action),
    dialogProps: {
      onClose,
      visible: !waiting,
      onDismiss: () => waiting && finish(waiting.action),
    },
  };
};

// In development, strict mode's trial run of effects removes the element that a
// browser's Modal draws into. One more render makes a new one.
const useIsModalReady = () => {
  const [isReady, setReady] = useState(!(__DEV__ && Platform.OS === "web"));
  useEffect(() => setReady(true), []);
  return isReady;
};

/** Shown while mounted. Modal, unlike Paper's dialog, traps the focus. */
export const Dialog = ({
  title,
  visible = true,
  onClose,
  onDismiss,
  children,
}) => {
  const { page, border } = useColours();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottom,
    marginLeft: left,
  };
  const isReady = useIsModalReady();
  const [scope] = useState(createScope);

  useLayoutEffect(() => {
    dialogScopes.add(scope);
    return () => dialogScopes.delete(scope);
  }, [scope]);

  useLayoutEffect(enterOwnWindow, []);

  // Elsewhere Modal answers Escape itself.
  const pressKey = (press) =>
    handleKey(press) ||
    (Platform.OS === "ios" && press.key === "Escape" && onClose());

  return (
    <Modal
      transparent
      visible={isReady && visible}
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <ScopeContext value={scope}>
        <KeyListener onPress={pressKey}>
          <AboveKeyboard style={styles.backdrop}>
            <View style={[styles.dialogRoom, insets]}>
              <View
                // Orca names a group that the focus enters, but not a dialog.
                role="group"
                aria-label={Platform.OS === "web" ? title : undefined}
                // Or React Native removes the view, and its handler with it.
                collapsable={false}
                onAccessibilityEscape={onClose}
                style={[
                  styles.dialog,
                  { backgroundColor: page, borderColor: border },
                ]}
              >
                <View style={styles.dialogHeader}>
                  <Heading style={styles.dialogTitle}>{title}</Heading>
                  <IconButton
                    icon="close"
                    command="controls.close"
                    onPress={onClose}
                  />
                </View>
                <Scroller
                  ref={letKeysScroll}
                  contentContainerStyle={styles.dialogContent}
                >
                  {children}
                </Scroller>
              </View>
            </View>
          </AboveKeyboard>
        </KeyListener>
      </ScopeContext>
    </Modal>
  );
};
