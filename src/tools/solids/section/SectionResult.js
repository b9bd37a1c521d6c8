import isEqual from "lodash.isequal";
import { memo } from "react";
import { View } from "react-native";
import {
  Heading,
  Row,
  Stack,
  Text,
} from "../../../components/controls/index.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { marksOf } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { Measure } from "../Measure.js";
import { Obstacle } from "../Obstacle.js";
import { sectionOf } from "./section.js";
import { sectionModel } from "./sectionModel.js";
import { styles } from "./SectionResult.style.js";

export const SectionResult = ({ size, points, prefersDecimal }) => {
  const { t } = useLanguage();
  const { shape, corners, sides, area, ...obstacle } = sectionOf({
    size,
    points,
  });
  const title =
    shape &&
    `${t(`solids.shapes.${shape}`)} ${corners.map(({ name }) => name).join("")}`;

  return (
    <>
      {!shape && <Obstacle {...obstacle} />}
      <Wireframe
        model={sectionModel({ size, points, corners })}
        height={300}
        label={t(shape ? "solids.sectionDrawing" : "solids.cuboidDrawing", {
          title,
        })}
      />
      {shape && (
        <>
          <Stack>
            <Heading>{title}</Heading>
            <Measure
              label={t("solids.area")}
              exact={area}
              prefersDecimal={prefersDecimal}
            />
            {sides.map(({ names, length }, i) => (
              <Measure
                key={i}
                label={names.join(" = ")}
                exact={length}
                prefersDecimal={prefersDecimal}
              />
            ))}
          </Stack>
          <Stack>
            <Heading variant="heading3">{t("solids.corners")}</Heading>
            <Row style={styles.corners}>
              {corners.map((corner, i) => (
                <Corner key={i} {...corner} prefersDecimal={prefersDecimal} />
              ))}
            </Row>
          </Stack>
        </>
      )}
    </>
  );
};

const Corner = memo(function Corner({ name, position, prefersDecimal }) {
  const { t, language } = useLanguage();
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
      >{`${name}(${written.join(`${marksOf(language).separator} `)})`}</Text>
    </View>
  );
}, isEqual);
