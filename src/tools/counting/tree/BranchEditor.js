import { memo } from "react";
import { View } from "react-native";
import {
  Button,
  Heading,
  IconButton,
  Menu,
  Row,
  Stack,
  Text,
  useNotify,
} from "../../../components/controls/index.js";
import { useUndoPoints } from "../../../components/frame/undoPoints.js";
import { useSteady } from "../../../components/useSteady.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { BranchRow } from "./BranchRow.js";
import {
  addBranch,
  brokenLimit,
  copyAcrossLevel,
  editBranch,
  pointAt,
  removeBranch,
  repeatLevel,
} from "./editTree.js";
import { freeLabel, pointName } from "./names.js";
import { styles } from "./Tree.style.js";

/** Edits the branches that leave from one `place` in the tree. */
export const BranchEditor = memo(function BranchEditor({
  tree,
  place,
  onChange,
  onGoTo,
}) {
  const { t } = useLanguage();
  const notify = useNotify();
  const markUndoPoint = useUndoPoints();
  const { branches } = pointAt(tree, place);

  const reshape = (next, message) => {
    const limit = brokenLimit(next);
    if (limit) return notify(t(`counting.problems.${limit}`));
    const offerUndo = markUndoPoint();
    onChange(next);
    if (message) offerUndo(message);
  };

  const edit = useSteady((index, patch) =>
    onChange(editBranch(tree, [...place, index], patch)),
  );
  const open = useSteady((index) => onGoTo([...place, index]));
  const remove = useSteady((index) =>
    reshape(removeBranch(tree, [...place, index]), t("counting.removed")),
  );
  const add = useSteady(() =>
    reshape(addBranch(tree, place, freeLabel(branches))),
  );
  const repeat = useSteady(() =>
    reshape(repeatLevel(tree, place), t("counting.repeated")),
  );
  const copy = useSteady(() =>
    reshape(copyAcrossLevel(tree, place), t("counting.copied")),
  );
  const clear = useSteady(() =>
    reshape({ branches: [] }, t("counting.cleared")),
  );
  const back = useSteady(() => onGoTo(place.slice(0, -1)));

  return (
    <Stack>
      <Top
        point={pointName(tree, place, t)}
        isStart={place.length === 0}
        isEmpty={tree.branches.length === 0}
        onBack={back}
        onCopy={copy}
        onClear={clear}
      />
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
        <BranchRow
          key={index}
          label={label}
          probability={probability}
          index={index}
          onEdit={edit}
          onOpen={open}
          onRemove={remove}
        />
      ))}
      <Additions
        canRepeat={branches.length > 0}
        onAdd={add}
        onRepeat={repeat}
      />
    </Stack>
  );
});

const Top = memo(function Top({
  point,
  isStart,
  isEmpty,
  onBack,
  onCopy,
  onClear,
}) {
  const { t } = useLanguage();
  const items = [
    {
      command: "counting.copyAcross",
      icon: "content-copy",
      disabled: isStart,
      onPress: onCopy,
    },
    {
      command: "counting.clear",
      icon: "delete-outline",
      disabled: isEmpty,
      onPress: onClear,
    },
  ];
  return (
    <View style={styles.line}>
      {!isStart && (
        <IconButton
          command="counting.back"
          icon="chevron-left"
          onPress={onBack}
        />
      )}
      <Heading style={styles.grow}>
        {t("counting.branchesAt", { point })}
      </Heading>
      <Menu command="counting.treeMenu" icon="dots-horizontal" items={items} />
    </View>
  );
});

const Additions = memo(function Additions({ canRepeat, onAdd, onRepeat }) {
  return (
    <Row>
      <Button
        command="counting.addBranch"
        icon="plus"
        style={styles.action}
        onPress={onAdd}
      />
      <Button
        command="counting.repeatLevel"
        icon="file-tree-outline"
        disabled={!canRepeat}
        style={styles.action}
        onPress={onRepeat}
      />
    </Row>
  );
});
