import { Row } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { CHARTS } from "../work.js";
import { styles } from "./charts.style.js";
import { chooseAxis, MOST_BOXES } from "./choices.js";
import { Picker, SeveralPicker } from "./Picker.js";

/** The choice of a chart, and of the columns that have its `roles`. */
export const Choosers = ({ chart, names, roles, setWork }) => {
  const { t } = useLanguage();
  const { x, y, frequency, compared } = roles;
  const options = names.map((label, value) => ({ value, label }));
  const others = options.filter(({ value }) => value !== x && value !== y);
  const comparable = others.filter(({ value }) => value !== frequency);

  return (
    <Row style={styles.pair}>
      <Picker
        command="statistics.chart"
        value={chart}
        options={CHARTS.map((value) => ({
          value,
          label: t(`statistics.charts.${value}`),
        }))}
        onChange={(value) => setWork({ chart: value })}
      />
      <Picker
        command="statistics.column"
        label={y === undefined ? undefined : t("statistics.xColumn")}
        options={options}
        value={x}
        onChange={(index) => setWork(chooseAxis(roles, "x", index))}
      />
      {y !== undefined && (
        <Picker
          command="statistics.yColumn"
          options={options}
          value={y}
          onChange={(index) => setWork(chooseAxis(roles, "y", index))}
        />
      )}
      {others.length > 0 && (
        <Picker
          command="statistics.frequencies"
          options={[{ value: null, label: t("statistics.none") }, ...others]}
          value={frequency}
          onChange={(index) => setWork({ frequency: index })}
        />
      )}
      {chart === "boxPlot" && comparable.length > 0 && (
        <SeveralPicker
          command="statistics.compare"
          options={comparable}
          values={compared}
          most={MOST_BOXES - 1}
          onChange={(indices) => setWork({ compared: indices })}
        />
      )}
    </Row>
  );
};
