import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The text of each of the app's own files under `folder`, without tests. */
export const sourceTexts = (folder = "src") =>
  readdirSync(folder, { recursive: true })
    .filter((path) => path.endsWith(".js") && !/\.test\.|testing/.test(path))
    .map((path) => readFileSync(join(folder, path), "utf8"));
