import { memo, useMemo } from "react";
import { Heading, Stack } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { areAllRead, hasDecimals, readLength, readNumber } from "../exactly.js";
import { NumberRow } from "../NumberRow.js";
import { Obstacle } from "../Obstacle.js";
import { POINT_NAMES, replaced } from "./section.js";
import { AXIS_NAMES } from "./sectionModel.js";
import { SectionResult } from "./SectionResult.js";

const exactOf = (outcomes) => outcomes.map(({ exact }) => exact);

const useRead = (texts, read) => useMemo(() => texts.map(read), [texts, read]);

export const CrossSection = ({ size, points, setWork }) => {
  const { t } = useLanguage();
  const readSize = useRead(size, readLength);
  const readPoints = [
    useRead(points[0], readNumber),
    useRead(points[1], readNumber),
    useRead(points[2], readNumber),
  ];
  const outcomes = [...readSize, ...readPoints.flat()];

  return (
    <>
      <SizeRow texts={size} outcomes={readSize} setWork={setWork} />
      <Stack>
        <Heading variant="heading3">{t("solids.threePoints")}</Heading>
        {points.map((texts, index) => (
          <PointRow
            key={index}
            index={index}
            texts={texts}
            outcomes={readPoints[index]}
            setWork={setWork}
          />
        ))}
      </Stack>
      {areAllRead(outcomes) ? (
        <SectionResult
          size={exactOf(readSize)}
          points={readPoints.map(exactOf)}
          prefersDecimal={hasDecimals(outcomes)}
        />
      ) : (
        <Obstacle problem="incomplete" />
      )}
    </>
  );
};

const fieldsOf = ({ texts, outcomes }, labelOf) =>
  AXIS_NAMES.map((axis, i) => ({
    name: i,
    label: labelOf(axis),
    value: texts[i],
    outcome: outcomes[i],
  }));

const SizeRow = memo(function SizeRow({ setWork, ...row }) {
  const { t } = useLanguage();
  return (
    <Stack>
      <Heading variant="heading3">{t("solids.cuboidSize")}</Heading>
      <NumberRow
        fields={fieldsOf(row, (axis) => t("solids.along", { axis }))}
        onChange={(i, text) => setWork({ size: replaced(row.texts, i, text) })}
      />
    </Stack>
  );
});

const PointRow = memo(function PointRow({ index, setWork, ...row }) {
  const { t } = useLanguage();
  const name = POINT_NAMES[index];
  return (
    <NumberRow
      title={name}
      fields={fieldsOf(row, (axis) => t("solids.coordinate", { name, axis }))}
      onChange={(i, text) =>
        setWork(({ points }) => ({
          points: replaced(points, index, replaced(row.texts, i, text)),
        }))
      }
    />
  );
});
