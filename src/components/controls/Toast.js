import { useEffect } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider, useToast } from "react-native-toast-notifications";
import { useColours } from "../../theme.js";
import { styles } from "./controls.style.js";
import { useMessage } from "./messages.js";
import { Text } from "./Text.js";

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 60;
const MARGIN = 6;

/**
 * Shows the passing message over the screen's title. The library's own views
 * take taps even when they are empty, so its whole layer is kept from them.
 */
export const Toast = () => {
  const [message, hide] = useMessage("passing");
  const { top } = useSafeAreaInsets();
  if (!message) return null;

  return (
    <View inert style={styles.toastLayer}>
      <ToastProvider
        key={message.id}
        placement="top"
        // The library's SafeAreaView does nothing on Android.
        offsetTop={MARGIN + (Platform.OS === "android" ? top : 0)}
        duration={Math.max(SHORTEST_MS, MS_PER_CHARACTER * message.text.length)}
        animationDuration={0}
        swipeEnabled={false}
        renderToast={() => <Bubble text={message.text} />}
      >
        <Show text={message.text} onClose={hide} />
      </ToastProvider>
    </View>
  );
};

const Show = ({ text, onClose }) => {
  // The provider hands out an empty object at first.
  const { show } = useToast();
  useEffect(() => void show?.(text, { onClose }), [show, text, onClose]);
  return null;
};

const Bubble = ({ text }) => {
  const { text: backgroundColor, page: borderColor } = useColours();

  return (
    <View style={[styles.toast, { backgroundColor, borderColor }]}>
      <Text colour="page" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
};
