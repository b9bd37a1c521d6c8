import { memo, useMemo } from "react";
import { Notice, Row } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { summarise } from "../figures/summarise.js";
import { nameOf, sizeOf } from "../table/editTable.js";
import { CHARTS } from "../work.js";
import { BoxPlot } from "./BoxPlot.js";
import { styles } from "./charts.style.js";
import { Picker } from "./Picker.js";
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
  chart,
  x,
  y,
  setWork,
  ...classes
}) {
  const { t } = useLanguage();
  if (sizeOf(columns).rows === 0)
    return <Notice>{t("statistics.noData")}</Notice>;

  const options = columns.map((_, value) => ({
    value,
    label: nameOf(columns, value, t),
  }));
  const [first, second] = [x, y].map((chosen) => {
    const index = Math.min(chosen, columns.length - 1);
    return { index, name: options[index].label, values: columns[index].values };
  });
  const isScatter = chart === "scatter";

  return (
    <>
      <Row style={styles.pair}>
        <Picker
          command="statistics.chart"
          label={t("statistics.chart")}
          value={chart}
          options={CHARTS.map((value) => ({
            value,
            label: t(`statistics.charts.${value}`),
          }))}
          style={isScatter && styles.whole}
          onChange={(value) => setWork({ chart: value })}
        />
        <Picker
          command="statistics.column"
          label={t(isScatter ? "statistics.xColumn" : "statistics.column")}
          options={options}
          value={first.index}
          onChange={(index) =>
            setWork({ x: index, classStart: "", classWidth: "" })
          }
        />
        {isScatter && (
          <Picker
            command="statistics.yColumn"
            label={t("statistics.yColumn")}
            options={options}
            value={second.index}
            onChange={(index) => setWork({ y: index })}
          />
        )}
      </Row>
      {isScatter ? (
        <Scatter
          xName={first.name}
          xValues={first.values}
          yName={second.name}
          yValues={second.values}
        />
      ) : (
        <OneColumn
          chart={chart}
          name={first.name}
          values={first.values}
          setWork={setWork}
          {...classes}
        />
      )}
    </>
  );
});

const OneColumn = memo(function OneColumn({ chart, values, ...props }) {
  const { t } = useLanguage();
  const summary = useMemo(() => summarise(values), [values]);
  if (!summary)
    return <Notice>{t("statistics.emptyColumn", { name: props.name })}</Notice>;
  const Chart = ONE_COLUMN_CHARTS[chart];
  return (
    <>
      <Chart summary={summary} {...props} />
      <Summary summary={summary} />
    </>
  );
});
