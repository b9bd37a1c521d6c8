export { Matrices as default } from "../tools/matrices/Matrices.js";
