import isEqual from "lodash.isequal";
import { memo } from "react";
import { deferred } from "../../../components/answers/deferred.js";
import {
  Heading,
  Row,
  Spoken,
  Stack,
  Text,
} from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { marksOf } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { Measure } from "../Measure.js";
import { measureSection } from "./measureSection.js";
import { styles } from "./SectionMeasures.style.js";

/** Roots of roots are slow to simplify, so the key and the drawing show first. */
export const SectionMeasures = deferred(function SectionMeasures({
  prefersDecimal,
  ...section
}) {
  const { t } = useLanguage();
  const { sides = [], area, ...failure } = measureSection(section);

  return (
    <>
      <Stack>
        {!area && <Result outcome={failure} />}
        {area && (
          <Measure
            label={t("solids.area")}
            exact={area}
            prefersDecimal={prefersDecimal}
          />
        )}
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
          {section.corners.map((corner, i) => (
            <Corner key={i} {...corner} prefersDecimal={prefersDecimal} />
          ))}
        </Row>
      </Stack>
    </>
  );
});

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
    <Spoken
      role="math"
      label={t("solids.corner", { name, x, y, z })}
      style={styles.corner}
    >
      <Text
        aria-hidden
      >{`${name}(${written.join(`${marksOf(language).separator} `)})`}</Text>
    </Spoken>
  );
}, isEqual);
