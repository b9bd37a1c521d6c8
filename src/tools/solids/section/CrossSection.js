import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Heading,
  Row,
  Stack,
  Text,
} from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { marksOf } from "../../../engine/index.js";
import { areAllRead, hasDecimals, readLength, readNumber } from "../exactly.js";
import { NumberRow } from "../NumberRow.js";
import { Obstacle } from "../Obstacle.js";
import { styles } from "./CrossSection.style.js";
import { POINT_NAMES, replaced, sectionOf } from "./section.js";
import { AXIS_NAMES, sectionModel } from "./sectionModel.js";

const exactOf = (outcomes) => outcomes.map(({ exact }) => exact);

export const CrossSection = ({ size, points, setWork }) => {
  const { t } = useTranslation();
  const readSize = size.map(readLength);
  const readPoints = points.map((coordinates) => coordinates.map(readNumber));
  const outcomes = [...readSize, ...readPoints.flat()];

  return (
    <>
      <Stack>
        <Heading variant="heading3">{t("solids.cuboidSize")}</Heading>
        <SizeRow size={size} setWork={setWork} />
      </Stack>
      <Stack>
        <Heading variant="heading3">{t("solids.threePoints")}</Heading>
        {points.map((coordinates, index) => (
          <PointRow
            key={index}
            index={index}
            coordinates={coordinates}
            setWork={setWork}
          />
        ))}
      </Stack>
      {areAllRead(outcomes) ? (
        <Section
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

const SizeRow = memo(function SizeRow({ size, setWork }) {
  const { t } = useTranslation();
  const fields = AXIS_NAMES.map((axis, i) => ({
    label: t("solids.along", { axis }),
    value: size[i],
    outcome: readLength(size[i]),
    onChange: (text) => setWork({ size: replaced(size, i, text) }),
  }));
  return <NumberRow fields={fields} />;
});

const PointRow = memo(function PointRow({ index, coordinates, setWork }) {
  const { t } = useTranslation();
  const name = POINT_NAMES[index];
  const fields = AXIS_NAMES.map((axis, i) => ({
    label: t("solids.coordinate", { name, axis }),
    value: coordinates[i],
    outcome: readNumber(coordinates[i]),
    onChange: (text) =>
      setWork(({ points }) => ({
        points: replaced(points, index, replaced(coordinates, i, text)),
      })),
  }));
  return <NumberRow title={name} fields={fields} />;
});

const Section = ({ size, points, prefersDecimal }) => {
  const { t } = useTranslation();
  const section = sectionOf({ size, points });
  const { shape, corners, sides, area } = section;
  const title =
    shape &&
    `${t(`solids.shapes.${shape}`)} ${corners.map(({ name }) => name).join("")}`;

  return (
    <>
      <Wireframe
        model={sectionModel({ size, points, corners })}
        height={300}
        label={t(shape ? "solids.sectionDrawing" : "solids.cuboidDrawing", {
          title,
        })}
      />
      <Obstacle {...section} />
      {shape && (
        <>
          <View>
            <Heading>{title}</Heading>
            <Result
              label={t("solids.area")}
              outcome={{ exact: area, prefersDecimal }}
            />
            {sides.map(({ names, length }) => (
              <Result
                key={names[0]}
                label={names.join(" = ")}
                outcome={{ exact: length, prefersDecimal }}
              />
            ))}
          </View>
          <Stack>
            <Heading variant="heading3">{t("solids.corners")}</Heading>
            <Row style={styles.corners}>
              {corners.map((corner) => (
                <Corner
                  key={corner.name}
                  {...corner}
                  prefersDecimal={prefersDecimal}
                />
              ))}
            </Row>
          </Stack>
        </>
      )}
    </>
  );
};

const Corner = ({ name, position, prefersDecimal }) => {
  const { t, i18n } = useTranslation();
  const { decimal, print, speak } = useMaths();
  const parts = position.map((exact) => {
    const rounded = prefersDecimal && decimal(exact);
    return rounded?.isExact ? rounded.expr : exact;
  });
  const [x, y, z] = parts.map((part) => speak(part));
  const written = parts.map((part) => print(part).replace(/-/g, "−"));
  return (
    <View
      accessible
      role="math"
      aria-label={t("solids.corner", { name, x, y, z })}
      style={styles.corner}
    >
      <Text
        aria-hidden
      >{`${name}(${written.join(`${marksOf(i18n.language).separator} `)})`}</Text>
    </View>
  );
};
