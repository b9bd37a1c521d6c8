export { Counting as default } from "../tools/counting/Counting.js";
