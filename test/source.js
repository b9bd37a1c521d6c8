import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

/** The text of each of the app's own files under `folder`, without tests. */
export const sourceTexts = (folder = "src") =>
  readdirSync(folder, { recursive: true })
    .filter((path) => path.endsWith(".js") && !/\.test\.|testing/.test(path))
    .map((path) => readFileSync(join(folder, path), "utf8"));

/** The path of `file` and of all the app's files that it imports, however deep. */
export const importedBy = (file) => {
  const found = new Set([file]);
  for (const path of found)
    for (const [, name] of readFileSync(path, "utf8").matchAll(
      /(?:from |import\(?\s*)"(\.[^"]*?)(?:\.js)?"/g,
    ))
      found.add(join(dirname(path), `${name}.js`));
  return [...found];
};
