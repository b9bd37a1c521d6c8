import * as v from "valibot";

export const MAX_TITLE_LENGTH = 60;

export const titleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.maxLength(MAX_TITLE_LENGTH),
);

/** Shortens a title that the app made up, without cutting through a character. */
export const fitTitle = (text, length = MAX_TITLE_LENGTH) =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, "")
    .trim();

const comparable = (title) => title.trim().toLowerCase();

export const isTaken = (title, taken) =>
  taken.some((other) => comparable(other) === comparable(title));

/** `title`, with the first number behind it that sets it apart from `taken`. */
export const distinctTitle = (title, taken) => {
  let distinct = title;
  for (let number = 2; isTaken(distinct, taken); number++) {
    const ending = ` (${number})`;
    distinct = fitTitle(title, MAX_TITLE_LENGTH - ending.length) + ending;
  }
  return distinct;
};
