import { memo, useMemo } from "react";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { readFields } from "../../../components/answers/readNumber.js";
import { Heading, Notice, Stack } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { readCoordinate, readLength } from "../exactly.js";
import { POINT_NAMES, replaced } from "./section.js";
import { AXIS_NAMES } from "./sectionModel.js";
import { SectionResult } from "./SectionResult.js";

const exactOf = ({ values }) => Object.values(values);

const useRead = (texts, read) =>
  useMemo(() => readFields(texts, read), [texts, read]);

export const CrossSection = ({ size, points, setWork }) => {
  const { t } = useLanguage();
  const readSize = useRead(size, readLength);
  const readPoints = [
    useRead(points[0], readCoordinate),
    useRead(points[1], readCoordinate),
    useRead(points[2], readCoordinate),
  ];
  const rows = [readSize, ...readPoints];

  return (
    <>
      <SizeRow texts={size} outcomes={readSize.outcomes} setWork={setWork} />
      <Stack>
        <Heading variant="heading3">{t("solids.threePoints")}</Heading>
        {points.map((texts, index) => (
          <PointRow
            key={index}
            index={index}
            texts={texts}
            outcomes={readPoints[index].outcomes}
            setWork={setWork}
          />
        ))}
      </Stack>
      {rows.every(({ values }) => values) ? (
        <SectionResult
          size={exactOf(readSize)}
          points={readPoints.map(exactOf)}
          prefersDecimal={rows.some(({ prefersDecimal }) => prefersDecimal)}
        />
      ) : (
        <Notice>{t("solids.problems.incomplete")}</Notice>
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
      <NumberFields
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
    <NumberFields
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
