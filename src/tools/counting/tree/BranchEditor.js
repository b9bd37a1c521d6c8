import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Heading,
  IconButton,
  Menu,
  Row,
  Stack,
  Text,
  TextField,
  useNotify,
} from "../../../components/controls/index.js";
import { FieldMessage } from "../../../components/field/FieldMessage.js";
import { MathField } from "../../../components/field/MathField.js";
import { useSteady } from "../../../components/useSteady.js";
import { failureOf } from "../failureOf.js";
import {
  addBranch,
  brokenLimit,
  copyAcrossLevel,
  editBranch,
  keyOf,
  MAX_LABEL,
  pointAt,
  removeBranch,
  repeatLevel,
} from "./editTree.js";
import { branchName, freeLabel, pointName } from "./names.js";
import { readProbability } from "./probabilities.js";
import { styles } from "./Tree.style.js";

/** Edits the branches that leave from one `place` in the tree. */
export const BranchEditor = ({ tree, place, onChange, onGoTo }) => {
  const { t } = useTranslation();
  const notify = useNotify();
  const { branches } = pointAt(tree, place);
  const isStart = place.length === 0;

  const reshape = (next, message) => {
    const limit = brokenLimit(next);
    if (limit) return notify(t(`counting.problems.${limit}`));
    onChange(next);
    if (message) notify(message, { undo: () => onChange(tree) });
  };

  const edit = useSteady((index, patch) =>
    onChange(editBranch(tree, [...place, index], patch)),
  );
  const open = useSteady((index) => onGoTo([...place, index]));
  const remove = useSteady((index) =>
    reshape(removeBranch(tree, [...place, index]), t("counting.removed")),
  );

  const items = [
    {
      command: "counting.copyAcross",
      label: t("counting.copyAcross"),
      icon: "content-copy",
      disabled: isStart,
      onPress: () =>
        reshape(copyAcrossLevel(tree, place), t("counting.copied")),
    },
    {
      command: "counting.clear",
      label: t("counting.clear"),
      icon: "delete-outline",
      disabled: tree.branches.length === 0,
      onPress: () => reshape({ branches: [] }, t("counting.cleared")),
    },
  ];

  return (
    <Stack>
      <View style={styles.line}>
        {!isStart && (
          <IconButton
            command="counting.back"
            icon="chevron-left"
            onPress={() => onGoTo(place.slice(0, -1))}
          />
        )}
        <Heading style={styles.grow}>
          {t("counting.branchesAt", { point: pointName(tree, place, t) })}
        </Heading>
        <Menu
          command="counting.treeMenu"
          label={t("counting.treeMenu")}
          icon="dots-horizontal"
          items={items}
        />
      </View>
      {branches.length === 0 ? (
        <Text colour="muted">{t("counting.noBranches")}</Text>
      ) : (
        <View aria-hidden style={[styles.line, styles.captions]}>
          <Text variant="label" style={styles.name}>
            {t("counting.name")}
          </Text>
          <Text variant="label" style={styles.probability}>
            {t("counting.probability")}
          </Text>
        </View>
      )}
      {branches.map(({ label, probability }, index) => (
        <Branch
          key={keyOf([...place, index])}
          label={label}
          probability={probability}
          index={index}
          onEdit={edit}
          onOpen={open}
          onRemove={remove}
        />
      ))}
      <Row>
        <Button
          command="counting.addBranch"
          icon="plus"
          style={styles.action}
          onPress={() => reshape(addBranch(tree, place, freeLabel(branches)))}
        />
        <Button
          command="counting.repeatLevel"
          icon="file-tree-outline"
          disabled={branches.length === 0}
          style={styles.action}
          onPress={() =>
            reshape(repeatLevel(tree, place), t("counting.repeated"))
          }
        />
      </Row>
    </Stack>
  );
};

const Branch = memo(function Branch({
  label,
  probability,
  index,
  onEdit,
  onOpen,
  onRemove,
}) {
  const { t } = useTranslation();
  const name = branchName({ label }, index, t);
  const failure = probability.trim()
    ? failureOf(readProbability(probability), t)
    : undefined;
  const setProbability = (text) => onEdit(index, { probability: text });

  return (
    <>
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
          failure={failure}
          style={styles.probability}
          onChange={setProbability}
        />
        <IconButton
          icon="close"
          label={t("counting.remove", { name })}
          onPress={() => onRemove(index)}
        />
        <IconButton
          icon="chevron-right"
          label={t("counting.open", { name })}
          onPress={() => onOpen(index)}
        />
      </View>
      {failure && !failure.isUnfinished && (
        <FieldMessage
          value={probability}
          failure={failure}
          onChange={setProbability}
        />
      )}
    </>
  );
});
