import { refuse } from "../../components/answers/refuse.js";

export const problem = (name, values) =>
  refuse(`statistics.problems.${name}`, values);
