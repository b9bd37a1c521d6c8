import { button } from "./find.mjs";

/** Picks a file with this content in the Statistics tool, which shows its reading. */
export const pickFile = async (page, t, content) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, t("statistics.importFile")).click(),
  ]);
  await chooser.setFiles({
    name: "data.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
};

export const takeTable = (page, t) =>
  button(page, t("statistics.takeTable")).click();

export const importFile = async (page, t, content) => {
  await pickFile(page, t, content);
  await takeTable(page, t);
};

/** The field of the selected cell; `row` counts from 1. */
export const cellField = (page, t, name, row) =>
  page.getByRole("textbox", {
    name: t("statistics.cell", { name, row }),
    exact: true,
  });

export const chooseChart = async (page, t, chart) => {
  await page.getByRole("button", { name: `${t("statistics.chart")}:` }).click();
  await page
    .getByRole("radio", { name: t(`statistics.charts.${chart}`) })
    .click();
};

/** Ten columns, c1 to c10, of measurements with two decimals. */
export const largeTable = (rows) => {
  const line = (cellOf) =>
    Array.from({ length: 10 }, (_, column) => cellOf(column)).join(",");
  const valueAt = (row, column) =>
    (((row + 1) ** 2 * 7919 + row * column * 104_729) % 100_003) / 100;
  return [
    line((column) => `c${column + 1}`),
    ...Array.from({ length: rows }, (_, row) =>
      line((column) => valueAt(row, column)),
    ),
  ].join("\r\n");
};
