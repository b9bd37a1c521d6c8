import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import { treeOf } from "../../../components/answers/writeOut.js";
import {
  Button,
  Notice,
  Stack,
  Stepper,
  useAnnounced,
} from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { useSteady } from "../../../components/useSteady.js";
import { announce } from "../../../device/announce";
import { useLanguage } from "../../../language/useLanguage.js";
import { Count } from "../Count.js";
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
import { hasDecimals, sumOf, weighTree } from "./probabilities.js";
import { TreeDrawing } from "./TreeDrawing.js";

// Four coin tosses are shown whole. A larger tree has pages, kept short to redraw quickly.
const MOST_SHOWN_WHOLE = 16;
const PATHS_PER_PAGE = 8;

export const Tree = ({ tree, onChange }) => {
  const { t } = useLanguage();
  const { speak } = useMaths();
  const [wantedPlace, setPlace] = useState([]);
  const [wantedPage, setPage] = useState(0);
  const paths = useMemo(() => pathsOf(tree), [tree]);
  const { fault, probabilityOf } = useMemo(() => weighTree(tree), [tree]);
  const prefersDecimal = useMemo(() => hasDecimals(tree), [tree]);
  const place = useMemo(
    () => wantedPlace.slice(0, branchesTo(tree, wantedPlace).length),
    [tree, wantedPlace],
  );
  const pageSize =
    paths.length > MOST_SHOWN_WHOLE ? PATHS_PER_PAGE : MOST_SHOWN_WHOLE;
  const pageCount = Math.ceil(paths.length / pageSize);
  const page = Math.max(0, Math.min(wantedPage, pageCount - 1));
  const first = page * pageSize;
  const shown = paths.slice(first, first + pageSize);

  const choose = useSteady((end, value) =>
    onChange(editBranch(tree, end, { isChosen: value })),
  );

  const change = useSteady(onChange);
  const goTo = useSteady((next) => {
    const index = paths.findIndex((path) =>
      next.every((step, i) => path.place[i] === step),
    );
    setPlace(next);
    setPage(Math.floor(Math.max(0, index) / pageSize));
    announce(t("counting.branchesAt", { point: pointName(tree, next, t) }));
  });

  return (
    <>
      <BranchEditor tree={tree} place={place} onChange={change} onGoTo={goTo} />
      {fault && (
        <Fault
          tree={tree}
          {...fault}
          prefersDecimal={prefersDecimal}
          isInView={keyOf(fault.place) === keyOf(place)}
          onShow={goTo}
        />
      )}
      {paths.length > 0 && (
        <>
          {pageCount > 1 && (
            <Pager page={page} pageCount={pageCount} onChange={setPage} />
          )}
          <TreeDrawing
            tree={tree}
            paths={shown}
            first={first}
            total={paths.length}
            place={place}
          />
          <Count label={t("counting.pathCount")} value={paths.length} />
          <View role="group" aria-label={t("counting.paths")}>
            {shown.map((path, index) => (
              <PathRow
                key={index}
                place={path.place}
                number={first + index + 1}
                name={routeName(tree, path.place, t)}
                expr={
                  probabilityOf && treeOf(probabilityOf(path), prefersDecimal)
                }
                // A fault hides the probabilities for a moment; the row keeps its form.
                isWeighted={Boolean(fault ?? probabilityOf)}
                isChosen={isChosen(path)}
                speak={speak}
                onChoose={choose}
              />
            ))}
          </View>
          <Chosen
            paths={paths}
            probabilityOf={probabilityOf}
            prefersDecimal={prefersDecimal}
          />
        </>
      )}
    </>
  );
};

const Pager = memo(function Pager({ page, pageCount, onChange }) {
  const { t } = useLanguage();
  return (
    <Stepper
      command="counting.page"
      label={t("counting.page", { pages: pageCount })}
      value={page + 1}
      min={1}
      max={pageCount}
      onChange={(number) => onChange(number - 1)}
    />
  );
});

const Chosen = memo(function Chosen({ paths, probabilityOf, prefersDecimal }) {
  const { t } = useLanguage();
  const { speak } = useMaths();
  const chosen = paths.filter(isChosen);
  const total =
    probabilityOf && chosen.length > 0
      ? sumOf(chosen.map(probabilityOf))
      : undefined;
  const said = [
    chosen.length > 0 && `${t("counting.chosenCount")}: ${chosen.length}`,
    total?.exact && `${t("counting.chosenSum")}: ${speak(total.exact)}`,
  ];
  useAnnounced(said.filter(Boolean).join(". "));

  if (chosen.length === 0) return <Notice>{t("counting.chooseHint")}</Notice>;
  return (
    <View>
      <Count label={t("counting.chosenCount")} value={chosen.length} />
      <Result
        label={t("counting.chosenSum")}
        outcome={total && { ...total, prefersDecimal }}
      />
    </View>
  );
});

const Fault = ({ tree, place, sum, prefersDecimal, isInView, onShow }) => {
  const { t } = useLanguage();
  const { print } = useMaths();
  const point = pointName(tree, place, t);
  return (
    <Stack>
      <Notice kind={sum ? "error" : "info"}>
        {sum
          ? t("counting.wrongSum", {
              point,
              sum: print(treeOf(sum, prefersDecimal)),
            })
          : t("counting.incomplete", { point })}
      </Notice>
      {!isInView && (
        <Button command="counting.showFault" onPress={() => onShow(place)} />
      )}
    </Stack>
  );
};
