import { memo } from "react";
import { Result } from "../../components/maths/Result.js";
import { Expr } from "../../engine/index.js";

export const Count = memo(function Count({ label, value }) {
  return <Result label={label} outcome={{ exact: Expr.integer(value) }} />;
});
