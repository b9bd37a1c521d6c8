const byRole = (role) => (within, name) =>
  within.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const field = byRole("textbox");
export const radio = byRole("radio");
export const tab = byRole("tab");
export const toggle = byRole("switch");

/** Waits until `content` is on the screen, as text or as an accessible name. */
export const see = (within, content) =>
  within
    .locator("#root, [role=dialog]")
    .getByText(content)
    .or(within.getByLabel(content))
    .filter({ visible: true })
    .first()
    .waitFor();

/** Waits until the screen reader has been given `content`; resolves to all of it. */
export const hear = async (page, content) => {
  const region = page.locator("#announcements", { hasText: content });
  await region.waitFor({ state: "attached" });
  const lines = await region.locator("div").allTextContents();
  return lines.join(" ").replaceAll("\u2060", "");
};
