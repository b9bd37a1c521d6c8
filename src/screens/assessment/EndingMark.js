import { EndingMark as Mark } from "../../components/frame/Banners.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";

/** For Home. During an assessment the banner carries it. */
export const EndingMark = () =>
  useRestrictions().isRestricted ? null : <Mark />;
