import { Heading } from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { sectionOf } from "./section.js";
import { SectionMeasures } from "./SectionMeasures.js";
import { sectionModel } from "./sectionModel.js";

export const SectionResult = ({ size, points, prefersDecimal }) => {
  const { t } = useLanguage();
  const section = sectionOf({ size, points });
  const { shape, corners } = section;
  const title =
    shape &&
    `${t(`solids.shapes.${shape}`)} ${corners.map(({ name }) => name).join("")}`;

  return (
    <>
      {!shape && <Result outcome={section} />}
      <Wireframe
        model={sectionModel({ size, points, corners })}
        height={300}
        label={t(shape ? "solids.sectionDrawing" : "solids.cuboidDrawing", {
          title,
        })}
      />
      {shape && (
        <>
          <Heading>{title}</Heading>
          <SectionMeasures {...section} prefersDecimal={prefersDecimal} />
        </>
      )}
    </>
  );
};
