import { unlessStopped } from "../../outcome.js";
import { factorise } from "../../points/products/factorise.js";
import * as Product from "../../points/products/product.js";
import { X } from "../../trees/build.js";
import { isIdentity } from "./identity.js";

const STEPS_PER_PROOF = 11_000;

/** Whether a prepared tree is proven to be zero wherever it is defined. */
export const isZeroThroughout = (expr) =>
  [
    () => Product.isWrittenZero(factorise(expr)),
    () => isIdentity(expr, [X.name], { splitsRoots: false }),
    () => isIdentity(expr, [X.name]),
  ].some((proof) => unlessStopped(proof, STEPS_PER_PROOF));
