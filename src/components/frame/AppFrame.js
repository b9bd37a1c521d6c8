import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { catchLostFocus } from "../../device/focus";
import { KeyListener } from "../../device/KeyListener";
import { dressPage } from "../../device/page";
import { useRefusedPaste } from "../../device/pasting";
import { LanguageProvider, useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useSettings } from "../../state/settings.js";
import { ColoursContext, PALETTES, RADIUS } from "../../theme.js";
import { AboveKeyboard } from "../controls/AboveKeyboard.js";
import { Messages, useNotify } from "../controls/messages.js";
import { Toast } from "../controls/Toast.js";
import { handleKey } from "../shortcuts/scopes.js";
import { Banners } from "./Banners.js";
import { styles } from "./frame.style.js";

const toPaperTheme = (base, colours) => ({
  ...base,
  dark: colours.isDark,
  roundness: RADIUS,
  animation: { scale: 0 },
  fonts: { ...base.fonts, default: { fontFamily: "System" } },
  colors: {
    ...base.colors,
    primary: colours.brand,
    background: colours.page,
    onSurface: colours.text,
    outlineVariant: colours.grid,
    error: colours.error,
  },
});

const usePalette = () => {
  const theme = useSettings((settings) => settings.theme);
  const systemTheme = useColorScheme();
  return PALETTES[theme] ?? PALETTES[systemTheme] ?? PALETTES.light;
};

/** What is around every screen: language, theme, toasts, keys, safe area, banners. */
export const AppFrame = ({ children }) => {
  const colours = usePalette();
  const language = useSettings((settings) => settings.language);
  // Paper's default. Importing a theme by name would bundle all of its components.
  const base = useTheme();
  const paperTheme = useMemo(
    () => toPaperTheme(base, colours),
    [base, colours],
  );

  useEffect(() => dressPage({ language, colours }), [language, colours]);
  useEffect(catchLostFocus, []);

  return (
    <LanguageProvider>
      <ColoursContext value={colours}>
        <ThemeProvider theme={paperTheme}>
          <KeyListener onPress={handleKey}>
            <Messages>
              <SafeArea backgroundColor={colours.page}>
                <Banners />
                <PasteGuard />
                {children}
              </SafeArea>
              <Toast />
            </Messages>
          </KeyListener>
        </ThemeProvider>
      </ColoursContext>
    </LanguageProvider>
  );
};

const PasteGuard = () => {
  const { t } = useLanguage();
  const notify = useNotify();
  useRefusedPaste(
    useRestrictions().isRestricted,
    useCallback(() => notify(t("assessment.noPasting")), [notify, t]),
  );
  return null;
};

const SafeArea = ({ backgroundColor, children }) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor }]}>
      <StatusBar style="light" />
      <View style={[styles.bar, { height: top }]} />
      <View style={[styles.fill, insets]}>{children}</View>
    </AboveKeyboard>
  );
};
