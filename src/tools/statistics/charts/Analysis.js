import { memo, useMemo } from "react";
import { Notice } from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { summarise } from "../figures/summarise.js";
import { nameOf, sizeOf } from "../table/editTable.js";
import { BoxPlot } from "./BoxPlot.js";
import { rolesOf } from "./choices.js";
import { Choosers } from "./Choosers.js";
import { DotPlot } from "./DotPlot.js";
import { Histogram } from "./Histogram.js";
import { Scatter } from "./Scatter.js";
import { Summary } from "./Summary.js";

const ONE_COLUMN_CHARTS = {
  dotPlot: DotPlot,
  histogram: Histogram,
  boxPlot: BoxPlot,
};

export const Analysis = memo(function Analysis({
  columns,
  classes,
  setWork,
  ...choices
}) {
  const { t } = useLanguage();
  if (sizeOf(columns).rows === 0)
    return <Notice>{t("statistics.noData")}</Notice>;

  const { chart } = choices;
  const roles = rolesOf(choices, columns.length);
  const names = columns.map((_, index) => nameOf(columns, index, t));
  const [x, y, ...compared] = [roles.x, roles.y, ...roles.compared].map(
    (index) => ({ name: names[index], values: columns[index]?.values }),
  );
  const frequencies = columns[roles.frequency]?.values;

  return (
    <>
      <Choosers {...{ chart, names, roles, setWork }} />
      {chart !== "scatter" ? (
        <OneColumn
          {...x}
          {...{ chart, frequencies, compared }}
          settings={classes[roles.x]}
          onSettings={(settings) =>
            setWork({ classes: { ...classes, [roles.x]: settings } })
          }
        />
      ) : y.values ? (
        <Scatter
          xName={x.name}
          xValues={x.values}
          yName={y.name}
          yValues={y.values}
          frequencies={frequencies}
        />
      ) : (
        <Notice>{t("statistics.problems.oneColumn")}</Notice>
      )}
    </>
  );
});

const OneColumn = ({ chart, values, ...props }) => {
  const { t } = useLanguage();
  const { name, frequencies } = props;
  const summary = useMemo(
    () => summarise(values, frequencies),
    [values, frequencies],
  );
  if (!summary) return <Notice>{t("statistics.emptyColumn", { name })}</Notice>;
  if (summary.error) return <Result outcome={summary} />;
  const Chart = ONE_COLUMN_CHARTS[chart];
  return (
    <>
      {summary.count ? (
        <Chart summary={summary} {...props} />
      ) : (
        <Notice>{t("statistics.problems.notWhole")}</Notice>
      )}
      <Summary summary={summary} />
    </>
  );
};
