import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useWindowDimensions, View } from "react-native";
import { ToastProvider, useToast } from "react-native-toast-notifications";
import { announce } from "../../device/announce";
import { copyText } from "../../device/clipboard.js";
import { useLanguage } from "../../language/useLanguage.js";
import { COLUMN_WIDTH, useColours } from "../../theme.js";
import { Button, IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Text } from "./Text.js";

const TOAST_ID = "message";
const SHOWN_MS = 2500;
// Long enough to hear the message and find the button without sight.
const SHOWN_WITH_UNDO_MS = 15_000;
const BELOW_HEADER = 52;
// The library takes 0 for no value.
const OVER_TITLE = 1;
const ABOVE_TAB_BAR = 68;
// The widest text that reads well beside the buttons, in characters.
const SHORT_TEXT = 32;

const MessageContext = createContext(null);
const SetMessageContext = createContext(null);

/** Sideways a key pad reaches up to the header, which then has room to spare. */
export const Toasts = ({ children }) => {
  const [message, setMessage] = useState(null);
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;

  return (
    <View style={styles.toastRoom}>
      <SetMessageContext value={setMessage}>
        <MessageContext value={message}>
          <ToastProvider
            offsetTop={isWide ? OVER_TITLE : BELOW_HEADER}
            offsetBottom={ABOVE_TAB_BAR}
            duration={0}
            animationDuration={0}
            swipeEnabled={false}
            renderToast={() => <CurrentToast />}
          >
            <StandingToast isNeeded={message !== null} />
            {children}
          </ToastProvider>
        </MessageContext>
      </SetMessageContext>
    </View>
  );
};

// The library shows a toast a frame late and its calls overwrite each other, so
// that messages could double or get lost. It holds one toast for all of them.
const StandingToast = ({ isNeeded }) => {
  const toast = useToast();
  const isOpened = useRef(false);
  useEffect(() => {
    // The provider hands out an empty object at first.
    if (!isNeeded || isOpened.current || !toast.show) return;
    isOpened.current = true;
    toast.show("", { id: TOAST_ID });
  }, [toast, isNeeded]);
  return null;
};

const CurrentToast = () => {
  const toast = useToast();
  const message = useContext(MessageContext);
  const placement = message?.placement;
  useLayoutEffect(() => {
    if (placement) toast.update(TOAST_ID, "", { placement });
  }, [toast, placement]);
  return message && <Toast message={message} />;
};

/**
 * Returns `notify(text, { undo })`, which shows and speaks a passing message. An
 * undo takes taps, so it stays clear of a key pad unless given a `placement`.
 */
export const useNotify = () => {
  const setMessage = useContext(SetMessageContext);
  const { t } = useLanguage();

  return useCallback(
    (text, { undo, placement = undo ? "top" : "bottom" } = {}) => {
      setMessage({ text, undo, placement });
      announce(undo ? t("controls.canUndo", { text }) : text);
    },
    [setMessage, t],
  );
};

/** Withdraws an undo when the caller goes: later it could overwrite newer work. */
export const useUndoUntilLeft = () => {
  const setMessage = useContext(SetMessageContext);
  useEffect(
    () => () => setMessage((message) => (message?.undo ? null : message)),
    [setMessage],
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

const Toast = ({ message }) => {
  const { text, undo } = message;
  const setMessage = useContext(SetMessageContext);
  const hide = useCallback(
    () => setMessage((latest) => (latest === message ? null : latest)),
    [message, setMessage],
  );
  useEffect(() => {
    const timer = setTimeout(hide, undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [undo, hide]);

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
              hide();
              undo();
            }}
          />
          <IconButton
            icon="close"
            colour="page"
            command="controls.close"
            onPress={hide}
          />
        </View>
      )}
    </View>
  );
};
