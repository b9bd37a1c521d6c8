export { Statistics as default } from "../tools/statistics/Statistics.js";
