import { Notice } from "../../components/controls/index.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";

/** Why there is no result: a `problem` of the geometry or the engine's `failure`. */
export const Obstacle = ({ problem, failure }) => {
  const { t } = useLanguage();
  const { explain } = useMaths();
  if (problem) return <Notice>{t(`solids.problems.${problem}`)}</Notice>;
  return failure ? <Notice>{explain(failure)}</Notice> : null;
};
