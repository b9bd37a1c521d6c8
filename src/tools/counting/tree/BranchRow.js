import { memo, useState } from "react";
import { View } from "react-native";
import { IconButton, TextField } from "../../../components/controls/index.js";
import { isUnfinished } from "../../../components/field/editing.js";
import { FieldMessage } from "../../../components/field/FieldMessage.js";
import { MathField } from "../../../components/field/MathField.js";
import { KeyRow } from "../../../components/shortcuts/rows.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { MAX_LABEL } from "./editTree.js";
import { branchName } from "./names.js";
import { readProbability } from "./probabilities.js";
import { styles } from "./Tree.style.js";

export const BranchRow = memo(function BranchRow({
  label,
  probability,
  index,
  onEdit,
  onOpen,
  onRemove,
}) {
  const { t } = useLanguage();
  const name = branchName({ label }, index, t);
  const outcome = readProbability(probability);
  const [isTyping, setTyping] = useState(false);
  const isWaiting =
    isUnfinished(probability, outcome) && (isTyping || !probability.trim());
  const setProbability = (text) => onEdit(index, { probability: text });

  return (
    <KeyRow>
      <View style={styles.line}>
        <TextField
          label={t("counting.nameOf", { number: index + 1 })}
          hideLabel
          value={label}
          maxLength={MAX_LABEL}
          style={styles.name}
          inputStyle={styles.nameInput}
          onChangeText={(text) =>
            onEdit(index, { label: text.slice(0, MAX_LABEL) })
          }
        />
        <MathField
          label={t("counting.probabilityOf", { name })}
          hideLabel
          hideMessage
          compact
          value={probability}
          failure={outcome}
          style={styles.probability}
          onChange={setProbability}
          onTyping={setTyping}
        />
        <Buttons
          name={name}
          index={index}
          onOpen={onOpen}
          onRemove={onRemove}
        />
      </View>
      {!outcome.exact && !isWaiting && (
        <FieldMessage
          value={probability}
          failure={outcome}
          onChange={setProbability}
        />
      )}
    </KeyRow>
  );
});

const Buttons = memo(function Buttons({ name, index, onOpen, onRemove }) {
  const { t } = useLanguage();
  return (
    <>
      <IconButton
        icon="close"
        command="counting.remove"
        label={t("counting.remove", { name })}
        onPress={() => onRemove(index)}
      />
      <IconButton
        icon="chevron-right"
        command="counting.open"
        label={t("counting.open", { name })}
        onPress={() => onOpen(index)}
      />
    </>
  );
});
