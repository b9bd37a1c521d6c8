export { Assessment as default } from "../../screens/assessment/Assessment.js";
