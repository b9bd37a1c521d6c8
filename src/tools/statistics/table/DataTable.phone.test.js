import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { renderInApp } from "../../../../test/renderInApp.js";
import {
  endAssessment,
  startAssessment,
} from "../../../state/assessment/lifecycle.js";
import { newProfile } from "../../../state/assessment/profiles.js";
import { replaceDraft, useDrafts } from "../../../state/drafts.js";
import { Statistics } from "../Statistics.js";
import { initialWork } from "../work.js";

const mockFiles = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
      this.size = mockFiles.get(this.uri)?.length ?? 0;
    }
    create() {}
    write(text) {
      mockFiles.set(this.uri, text);
    }
    async bytes() {
      if (!mockFiles.has(this.uri)) throw new Error("No such file");
      return Uint8Array.from(Buffer.from(mockFiles.get(this.uri)));
    }
  },
}));

jest.useFakeTimers();

const openTool = async () => {
  const content = { ...initialWork, columns: [{ name: "old", values: [7] }] };
  const place = { prefix: "", toolId: "statistics" };
  await replaceDraft(place, { content, documentId: null });
  renderInApp(<Statistics />);
  await screen.findByRole("button", { name: "Table options" });
};

const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

const pick = (uri) => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
  return press("Import file");
};

test("a picked file is imported, charted and shared again", async () => {
  mockFiles.set("picked.csv", "Mass;Length\n1,5;2\n2,5;4\n");
  await openTool();
  await pick("picked.csv");
  await press("Use this table");
  expect(screen.getByLabelText("Mass, row 2: 2.5")).toBeTruthy();
  expect(screen.getByLabelText(/^Dot plot of Mass: 2 values/)).toBeTruthy();

  await press("Table options");
  await press("Export as CSV");
  const [[uri]] = shareAsync.mock.calls;
  expect(mockFiles.get(uri)).toBe(
    '\ufeff"Mass","Length"\r\n1.5,2\r\n2.5,4\r\n',
  );
});

const PRICES = "Café (€)\r\n1\r\n";

test.each([
  ["UTF-8", PRICES],
  ["UTF-16LE", Buffer.from(`\ufeff${PRICES}`, "utf16le")],
  ["UTF-16BE", Buffer.from(`\ufeff${PRICES}`, "utf16le").swap16()],
  ["Windows-1252", Buffer.from(PRICES.replace("€", "\x80"), "latin1")],
])("a file in %s keeps its letters", async (_, content) => {
  mockFiles.set("picked.csv", content);
  await openTool();
  await pick("picked.csv");
  await press("Use this table");
  expect(screen.getByLabelText("Café (€), row 1: 1")).toBeTruthy();
});

test("undoing an import keeps a later change within reach", async () => {
  mockFiles.set("picked.csv", "Mass\n1\n2\n");
  await openTool();
  await pick("picked.csv");
  await press("Use this table");
  await press("Table options");
  await press("Add column");
  const columnCount = () =>
    useDrafts.getState()["draft:statistics"].content.columns.length;
  await act(() => jest.advanceTimersByTime(100));
  await press("Undo");
  expect(screen.getByLabelText("old, row 1: 7")).toBeTruthy();
  await press("Undo");
  expect(screen.getByLabelText("Mass, row 2: 2")).toBeTruthy();
  expect(columnCount()).toBe(2);
});

test("a file that cannot be read changes nothing", async () => {
  await openTool();
  await pick("gone.csv");
  expect(screen.getByText("Could not read file")).toBeTruthy();
  await press("Close");
  expect(screen.getByLabelText("old, row 1: 7")).toBeTruthy();
});

test("nothing comes in or goes out during an assessment", async () => {
  await startAssessment({ profile: newProfile("Test") });
  await openTool();
  expect(
    screen.queryByRole("button", { name: /Import file|Paste/ }),
  ).toBeNull();
  await press("Table options");
  expect(screen.getByRole("button", { name: "Export as CSV" })).toBeDisabled();
  await act(() => endAssessment());
});
