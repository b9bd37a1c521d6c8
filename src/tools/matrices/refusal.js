import { refuse } from "../../components/answers/refuse.js";

export const refusal = (name, values) =>
  refuse(`matrices.refusals.${name}`, values);
