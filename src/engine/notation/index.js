export { asWritten } from "./asWritten.js";
export { compile } from "./compile.js";
export { isInverse, spellingOf, takesAngle } from "./functions.js";
export { isExpr } from "./isExpr.js";
export { fromNeutral, marksOf, toNeutral } from "./marks.js";
export { parse } from "./parse.js";
export { kindOfCharacter } from "./tokens.js";
export { toText } from "./toText.js";
export { wordAt } from "./words.js";
