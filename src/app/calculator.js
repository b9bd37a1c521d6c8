export { Calculator as default } from "../tools/calculator/Calculator.js";
