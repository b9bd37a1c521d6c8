import { View } from "react-native";
import { Stack, Text, TextField } from "../../../components/controls/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { styles } from "./transfer.style.js";

const ROWS = ["heading", "firstRow", "lastRow"];
const LONGEST_ROW = 60;

/** The numbers of the lines that bound the table, each beside what it holds. */
export const RowChoice = ({ outline, chosen, onChoose }) => {
  const { t } = useLanguage();

  const type = (name, text) => {
    if (!/^\d*$/.test(text)) return;
    // The data starts under a new heading.
    onChoose({
      ...(name === "heading" && { firstRow: undefined }),
      [name]: Number(text),
    });
  };

  return (
    <Stack>
      {ROWS.map((name) => {
        const label = t(`statistics.lines.${name}`);
        const row = outline[name];
        return (
          <View key={name} style={styles.line}>
            <View style={styles.grow}>
              <Text variant="label">{label}</Text>
              <Text variant="small">
                {row ? shorten(row.text, LONGEST_ROW) : t("statistics.none")}
              </Text>
            </View>
            <TextField
              label={label}
              hideLabel
              value={`${(chosen[name] ?? row?.line) || ""}`}
              inputMode="numeric"
              maxLength={8}
              style={styles.lineNumber}
              inputStyle={styles.lineInput}
              onChangeText={(text) => type(name, text)}
            />
          </View>
        );
      })}
    </Stack>
  );
};
