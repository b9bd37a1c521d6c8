import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { TOOL_IDS } from "../src/catalogue.js";
import { toolTitle } from "../src/language/toolTitle.js";
import { translator } from "../src/language/i18n.js";

const t = translator("en");

const open = (initialUrl) => renderRouter("src/app", { initialUrl });

beforeAll(() =>
  global.phone.values.set("settings", JSON.stringify({ firstRunDone: true })),
);

test.each(TOOL_IDS)(
  "%s opens on a phone, with each of its choices",
  async (toolId) => {
    open(`/${toolId}`);
    await screen.findByRole("button", { name: t("frame.save") });
    expect(
      screen.getByRole("heading", { name: toolTitle(toolId, t) }),
    ).toBeTruthy();
    const names = screen
      .queryAllByRole("radio")
      .map(({ props }) => props.accessibilityLabel);
    for (const name of names) {
      const [choice] = screen.queryAllByRole("radio", { name });
      if (choice) fireEvent.press(choice);
      expect(screen.queryByText(t("frame.toolFailed"))).toBeNull();
    }
    expect(screen.queryByText(t("frame.toolFailed"))).toBeNull();
  },
);

test.each([
  ["/", "tools.calculator"],
  ["/saved", "saved.empty"],
  ["/assessment", "assessment.start"],
  ["/settings", "settings.cloudNotAvailable"],
])("%s opens on a phone", async (path, key) => {
  open(path);
  expect(await screen.findByText(t(key))).toBeTruthy();
});
