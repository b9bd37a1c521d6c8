/** The key of every command that deletes a row. */
export const DELETE = "D";
