import { useCallback, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { ToastProvider, useToast } from "react-native-toast-notifications";
import { announce } from "../../device/announce";
import { copyText } from "../../device/clipboard.js";
import { useLanguage } from "../../language/useLanguage.js";
import { COLUMN_WIDTH, useColours } from "../../theme.js";
import { Button, IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Text } from "./Text.js";

const PLAIN_ID = "message";
const UNDO_ID = "undo";
const SHOWN_MS = 2500;
// Long enough to hear the message and find the button without sight.
const SHOWN_WITH_UNDO_MS = 15_000;
const BELOW_HEADER = 52;
// The library takes 0 for no value.
const OVER_TITLE = 1;
const ABOVE_TAB_BAR = 68;
// The widest text that reads well beside the buttons, in characters.
const SHORT_TEXT = 32;

/** Sideways a key pad reaches up to the header, which then has room to spare. */
export const Toasts = ({ children }) => (
  <View style={styles.toastRoom}>
    <ToastProvider
      offsetTop={
        useWindowDimensions().width > COLUMN_WIDTH ? OVER_TITLE : BELOW_HEADER
      }
      offsetBottom={ABOVE_TAB_BAR}
      duration={0}
      animationDuration={0}
      swipeEnabled={false}
      // The library keeps a hidden toast for some frames, beside its successor.
      renderToast={({ open, message, data, onHide }) =>
        open && <Toast text={message} data={data} onHide={onHide} />
      }
    >
      {children}
    </ToastProvider>
  </View>
);

/**
 * Returns `notify(text, { undo })`, which shows and speaks a passing message. An
 * undo takes taps, so it stays clear of a key pad unless given a `placement`.
 */
export const useNotify = () => {
  const toast = useToast();
  const { t } = useLanguage();

  return useCallback(
    (text, { undo, placement = undo ? "top" : "bottom" } = {}) => {
      const [id, otherId] = undo ? [UNDO_ID, PLAIN_ID] : [PLAIN_ID, UNDO_ID];
      const options = { id, data: { undo }, placement };
      // A new message takes the place of the one that is showing.
      if (toast.isOpen(otherId)) toast.hide(otherId);
      if (toast.isOpen(id)) toast.update(id, text, options);
      else toast.show(text, options);
      announce(undo ? t("controls.canUndo", { text }) : text);
    },
    [toast, t],
  );
};

/** Withdraws an undo when the caller goes: later it could overwrite newer work. */
export const useUndoUntilLeft = () => {
  const toast = useToast();

  useEffect(
    () => () => {
      // The provider hands out an empty object at first.
      if (toast.isOpen?.(UNDO_ID)) toast.hide(UNDO_ID);
    },
    [toast],
  );
};

export const useCopy = () => {
  const notify = useNotify();
  const { t } = useLanguage();

  return useCallback(
    async (text) => {
      const isCopied = await copyText(text);
      notify(t(isCopied ? "controls.copied" : "controls.notCopied"));
    },
    [notify, t],
  );
};

const Toast = ({ text, data, onHide }) => {
  const { undo } = data;
  useEffect(() => {
    const timer = setTimeout(onHide, data.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [data, onHide]);

  const { t } = useLanguage();
  const { text: ground, page } = useColours();
  const look = {
    backgroundColor: ground,
    borderColor: page,
    // The keys under a toast stay usable.
    pointerEvents: undo ? "auto" : "none",
  };

  return (
    <View
      role="region"
      aria-label={t("controls.message")}
      style={[styles.toast, undo && styles.undoToast, look]}
    >
      <Text
        colour="page"
        style={[
          styles.toastText,
          undo && text.length <= SHORT_TEXT && styles.besideButtons,
        ]}
      >
        {text}
      </Text>
      {undo && (
        <View style={styles.toastButtons}>
          <Button
            command="frame.undo"
            style={styles.shrink}
            onPress={() => {
              onHide();
              undo();
            }}
          />
          <IconButton
            icon="close"
            colour="page"
            command="controls.close"
            onPress={onHide}
          />
        </View>
      )}
    </View>
  );
};
