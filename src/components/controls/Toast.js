import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ToastProvider, useToast } from "react-native-toast-notifications";
import { announce } from "../../device/announce";
import { copyText } from "../../device/clipboard.js";
import { useColours } from "../../theme.js";
import { Button } from "./Button.js";
import { styles } from "./controls.style.js";
import { Text } from "./Text.js";

const TOAST_ID = "message";
const SHOWN_MS = 2500;
// Long enough to hear the message and find the button without sight.
const SHOWN_WITH_UNDO_MS = 15_000;
const BELOW_HEADER = 80;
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
      // A new message takes the place of the one that is showing.
      const options = {
        id: TOAST_ID,
        data: { undo },
        // One that stays and takes taps must not lie over a key pad.
        placement: undo ? "top" : "bottom",
      };
      if (toast.isOpen(TOAST_ID)) toast.update(TOAST_ID, text, options);
      else toast.show(text, options);
      announce(undo ? t("controls.canUndo", { text }) : text);
    },
    [toast, t],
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
      style={[styles.toast, look]}
    >
      <Text colour="page" style={styles.shrink}>
        {text}
      </Text>
      {undo && (
        <>
          <Button
            command="frame.undo"
            onPress={() => {
              onHide();
              undo();
            }}
          />
          <Button command="controls.close" onPress={onHide} />
        </>
      )}
    </View>
  );
};
