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

/** Waits until the screen reader has been given `content`; resolves to that announcement. */
export const hear = async (page, content) => {
  const line = page.locator("#announcements > *", { hasText: content }).last();
  // A repeat ends in an invisible mark.
  return (await line.textContent()).replace("\u2060", "");
};
