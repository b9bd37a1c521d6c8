import { readText, removeKey, storedKeys, writeText } from "./storage.js";

const { phone } = global;

beforeEach(() => {
  phone.values.clear();
  phone.beforeWrite = () => {};
});

test("a value over Android's limit reads back whole", async () => {
  const text = "√".repeat(900_000);
  await writeText("big", text);
  expect((await readText("big")) === text).toBe(true);
  expect(await storedKeys()).toEqual(["big"]);
});

test.each(["", "a"])("no character is cut in two, after '%s'", async (lead) => {
  const text = lead + "😀".repeat(500_000);
  await writeText("big", text);
  expect((await readText("big")) === text).toBe(true);
});

test("replacing or removing a large value leaves no parts", async () => {
  await writeText("big", "a".repeat(1_200_000));
  await writeText("big", "small");
  expect([...phone.values]).toEqual([["big", "small"]]);
  await writeText("big", "b".repeat(1_200_000));
  await removeKey("big");
  expect(phone.values.size).toBe(0);
});

test("a value that does not fit leaves the earlier one, and frees its room", async () => {
  const earlier = "a".repeat(2_500_000);
  await writeText("big", earlier);
  const used = phone.usedBytes();
  await expect(writeText("big", "b".repeat(4_000_000))).rejects.toThrow("full");
  expect((await readText("big")) === earlier).toBe(true);
  expect(phone.usedBytes()).toBe(used);
});

test("a value that lost a part reads as missing", async () => {
  await writeText("big", "a".repeat(1_200_000));
  phone.values.delete([...phone.values.keys()][1]);
  expect(await readText("big")).toBeNull();
});
