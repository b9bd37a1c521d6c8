import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Notice,
  Stack,
  Stepper,
} from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { useSteady } from "../../../components/useSteady.js";
import { announce } from "../../../device/announce";
import { Expr, Rational } from "../../../engine/index.js";
import { BranchEditor } from "./BranchEditor.js";
import {
  branchesTo,
  editBranch,
  isChosen,
  keyOf,
  pathsOf,
} from "./editTree.js";
import { pointName, routeName } from "./names.js";
import { PathRow } from "./PathRow.js";
import { sumOf, weighTree } from "./probabilities.js";
import { TreeDrawing } from "./TreeDrawing.js";

const PATHS_PER_PAGE = 16;

export const Tree = ({ tree, onChange }) => {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState({ place: [], page: 0 });
  const paths = useMemo(() => pathsOf(tree), [tree]);
  const { fault, probabilityOf } = useMemo(() => weighTree(tree), [tree]);
  const place = wanted.place.slice(0, branchesTo(tree, wanted.place).length);
  const pageCount = Math.ceil(paths.length / PATHS_PER_PAGE);
  const page = Math.max(0, Math.min(wanted.page, pageCount - 1));
  const first = page * PATHS_PER_PAGE;
  const shown = paths.slice(first, first + PATHS_PER_PAGE);
  const chosen = paths.filter(isChosen);

  const choose = useSteady((end, value) =>
    onChange(editBranch(tree, end, { isChosen: value })),
  );

  const goTo = (next) => {
    const index = paths.findIndex((path) =>
      next.every((step, i) => path.place[i] === step),
    );
    setWanted({
      place: next,
      page: Math.floor(Math.max(0, index) / PATHS_PER_PAGE),
    });
    announce(t("counting.branchesAt", { point: pointName(tree, next, t) }));
  };

  const count = (number) => ({ exact: Expr.integer(number) });

  return (
    <>
      <BranchEditor
        tree={tree}
        place={place}
        onChange={onChange}
        onGoTo={goTo}
      />
      {fault && (
        <Fault
          tree={tree}
          {...fault}
          isInView={keyOf(fault.place) === keyOf(place)}
          onShow={goTo}
        />
      )}
      {paths.length > 0 && (
        <>
          {pageCount > 1 && (
            <Stepper
              label={t("counting.page", { pages: pageCount })}
              value={page + 1}
              min={1}
              max={pageCount}
              onChange={(number) => setWanted({ place, page: number - 1 })}
            />
          )}
          <TreeDrawing
            tree={tree}
            paths={shown}
            first={first}
            total={paths.length}
            place={place}
          />
          <Result
            label={t("counting.pathCount")}
            outcome={count(paths.length)}
          />
          <View role="group" aria-label={t("counting.paths")}>
            {shown.map((path, index) => (
              <PathRow
                key={index}
                place={path.place}
                number={first + index + 1}
                name={routeName(tree, path.place, t)}
                probability={probabilityOf?.(path)}
                isChosen={isChosen(path)}
                onChoose={choose}
              />
            ))}
          </View>
          {chosen.length === 0 && <Notice>{t("counting.chooseHint")}</Notice>}
          {chosen.length > 0 && (
            <View aria-live="polite">
              <Result
                label={t("counting.chosenCount")}
                outcome={count(chosen.length)}
              />
              <Result
                label={t("counting.chosenSum")}
                outcome={probabilityOf && sumOf(chosen.map(probabilityOf))}
              />
            </View>
          )}
        </>
      )}
    </>
  );
};

const Fault = ({ tree, place, sum, isInView, onShow }) => {
  const { t } = useTranslation();
  const { print } = useMaths();
  const point = pointName(tree, place, t);
  return (
    <Stack>
      <Notice kind={sum ? "error" : "info"}>
        {sum
          ? t("counting.wrongSum", { point, sum: print(Rational.toExpr(sum)) })
          : t("counting.incomplete", { point })}
      </Notice>
      {!isInView && (
        <Button command="counting.showFault" onPress={() => onShow(place)} />
      )}
    </Stack>
  );
};
