import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { ToastProvider, useToast } from "react-native-toast-notifications";
import { announce } from "../../device/announce";
import { copyText } from "../../device/clipboard.js";
import { useColours } from "../../theme.js";
import { Button, IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Text } from "./Text.js";

const PLAIN_ID = "message";
const UNDO_ID = "undo";
const SHOWN_MS = 2500;
// Long enough to hear the message and find the button without sight.
const SHOWN_WITH_UNDO_MS = 15_000;
// A browser measures from the top of the window, above any banner.
const BELOW_HEADER = Platform.OS === "web" ? 84 : 52;
const ABOVE_TAB_BAR = 68;

export const Toasts = ({ children }) => (
  <ToastProvider
    offsetTop={BELOW_HEADER}
    offsetBottom={ABOVE_TAB_BAR}
    duration={0}
    animationDuration={0}
    swipeEnabled={false}
    renderToast={({ message, data, onHide }) => (
      <Toast text={message} data={data} onHide={onHide} />
    )}
  >
    {children}
  </ToastProvider>
);

/** Returns `notify(text, { undo })`, which shows and speaks a passing message. */
export const useNotify = () => {
  const toast = useToast();
  const { t } = useTranslation();

  return useCallback(
    (text, { undo } = {}) => {
      const [id, otherId] = undo ? [UNDO_ID, PLAIN_ID] : [PLAIN_ID, UNDO_ID];
      const options = {
        id,
        data: { undo },
        // One that stays and takes taps must not lie over a key pad.
        placement: undo ? "top" : "bottom",
      };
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
  const { t } = useTranslation();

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

  const { t } = useTranslation();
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
      <Text colour="page" style={undo ? styles.toastText : styles.shrink}>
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
