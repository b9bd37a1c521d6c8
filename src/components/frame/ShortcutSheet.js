import { useState } from "react";
import { Platform, View } from "react-native";
import { useLanguage } from "../../language/useLanguage.js";
import {
  Dialog,
  Text,
  TextField,
  Touchable,
  useCloseFirst,
} from "../controls/index.js";
import { availableActions, keyedActions } from "../shortcuts/scopes.js";
import { SHORTCUTS } from "../shortcuts/table.js";
import { styles } from "./frame.style.js";

const MOST_MATCHES = 30;
// A phone does not tell Alt from AltGr, which types.
const HINT = Platform.OS === "web" ? "frame.holdAlt" : "frame.escapeFirst";

const nameKey = (key, t) => {
  if (/^[A-Z]$/.test(key)) return `Shift+${key}`;
  if (/^(Ctrl\+)?[a-z]$/.test(key))
    return key.slice(0, -1) + key.at(-1).toUpperCase();
  return key.startsWith("Arrow") ? t(`frame.keys.${key}`) : key;
};

const listActions = (t) => {
  const byName = new Map();
  const keyed = keyedActions();
  for (const action of [...keyed, ...availableActions()]) {
    const { command, label, run } = action;
    const name = label ?? (command && t(command));
    const keys = keyed.includes(action)
      ? SHORTCUTS[command].map((key) => nameKey(key, t))
      : undefined;
    if (name && !byName.has(name)) byName.set(name, { name, keys, run });
  }
  return [...byName.values()];
};

const matching = (actions, search) => {
  const wanted = search.trim().toLowerCase();
  if (!wanted) return actions.filter(({ keys }) => keys);
  return actions
    .filter(({ name }) => name.toLowerCase().includes(wanted))
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MOST_MATCHES);
};

/** Lists the screen's shortcuts, and presses any of its buttons by name. */
export const ShortcutSheet = ({ onClose }) => {
  const { t } = useLanguage();
  const [actions] = useState(() => listActions(t));
  const [search, setSearch] = useState("");
  const shown = matching(actions, search);
  const { closeAndRun, dialogProps } = useCloseFirst(onClose);

  return (
    <Dialog title={t("frame.shortcuts")} {...dialogProps}>
      <TextField
        autoFocus
        label={t("frame.findButton")}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => search && shown[0] && closeAndRun(shown[0].run)}
      />
      <Text variant="small">
        {shown.length
          ? `${t(HINT)} ${t("frame.shortcutsHint")}`
          : t("frame.noSuchButton")}
      </Text>
      <View>
        {shown.map((action) => (
          <Shortcut
            key={action.name}
            {...action}
            onPress={() => closeAndRun(action.run)}
          />
        ))}
      </View>
    </Dialog>
  );
};

const Shortcut = ({ name, keys = [], onPress }) => {
  const { t } = useLanguage();
  const keyNames = keys.join(` ${t("frame.or")} `);

  return (
    <Touchable
      label={`${name} ${keyNames}`.trim()}
      style={styles.shortcut}
      onPress={onPress}
    >
      <Text style={styles.shortcutName}>{name}</Text>
      <Text variant="strong">{keyNames}</Text>
    </Touchable>
  );
};
