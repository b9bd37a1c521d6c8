/**
 * A tool's own failure, in the shape of the engine's, so that fields, `Result`
 * and `explain` take either. `key` and `values` make its message.
 */
export const refuse = (key, values) => ({ error: "refused", key, values });
