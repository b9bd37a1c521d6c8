import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import serveFiles from "serve-handler";
import { translator } from "../../src/language/i18n.js";
import "./everyTool.mjs";

export const PHONE = { width: 390, height: 844 };
export const PHONE_SIDEWAYS = { width: 844, height: 390 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const SMALL_PHONE_SIDEWAYS = { width: 640, height: 360 };
export const TABLET = { width: 820, height: 1180 };

// By width: a notch and a home bar, or else only a status bar.
const SAFE_AREAS = {
  [PHONE.width]: { top: 59, bottom: 34 },
  [PHONE_SIDEWAYS.width]: { left: 59, right: 59, bottom: 21 },
  [SMALL_PHONE.width]: { top: 24 },
  [SMALL_PHONE_SIDEWAYS.width]: { top: 24 },
  [TABLET.width]: { top: 24, bottom: 20 },
};

export const safeAreaOf = ({ width }) => ({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  ...SAFE_AREAS[width],
});

const sessions = new WeakMap();

/** Gives the page this screen, with its safe areas, as turning a phone does. */
export const setScreen = async (page, viewport) => {
  // The override lasts as long as the session that made it.
  if (!sessions.has(page))
    sessions.set(page, await page.context().newCDPSession(page));
  await page.setViewportSize(viewport);
  await sessions.get(page).send("Emulation.setSafeAreaInsetsOverride", {
    insets: safeAreaOf(viewport),
  });
};

export const BUILD = fileURLToPath(new URL("../../dist", import.meta.url));

const onPath = (name) =>
  spawnSync("which", [name], { encoding: "utf8" }).stdout.trim();

/** The headless shell draws no browser around each page, which halves a short test. */
export const findChromium = ({ needsWindow } = {}) => {
  const found =
    process.env.CHROMIUM ||
    (!needsWindow && onPath("chromium-headless-shell")) ||
    onPath("chromium");
  assert.ok(found, "Put chromium on the PATH, or name it in CHROMIUM.");
  return found;
};

export const startServer = async (folder = BUILD) => {
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: folder,
      cleanUrls: false,
      rewrites: [{ source: "**", destination: "/index.html" }],
    }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
};

let running;

const start = async () => {
  const [server, browser] = await Promise.all([
    startServer(),
    chromium.launch({
      executablePath: findChromium(),
      args: ["--disable-quic", "--mute-audio"],
    }),
  ]);
  return { server, browser };
};

/** Stops the browser and the server, so that the process can end. */
export const stopApps = async () => {
  if (!running) return;
  const { server, browser } = await running;
  running = undefined;
  await browser.close();
  server.closeAllConnections();
  server.close();
};

// Runs in the page. A browser goes back some time after it is asked to.
const watchHistory = () => {
  const go = history.go.bind(history);
  history.go = (steps) => {
    window.isGoingBack = true;
    go(steps);
  };
  addEventListener("popstate", () => (window.isGoingBack = false));
};

const draftRecords = (drafts) =>
  Object.entries(drafts).flatMap(([toolId, { roll, ...content }]) => [
    [`draft:${toolId}`, { content, documentId: null, isChanged: true }],
    ...(roll ? [["roll", roll]] : []),
  ]);

/**
 * Opens the built app on a fresh touch phone. `drafts` is work by tool id, `stored`
 * any other records by key, and `prepare` gets the page before it loads. With
 * `isFirstRun` nothing is stored. Other options go to the browser context.
 */
export const openApp = async ({
  path = "/",
  language = "en",
  theme = "light",
  viewport = PHONE,
  drafts = {},
  stored = {},
  isFirstRun = false,
  prepare,
  ...options
} = {}) => {
  const { server, browser } = await (running ??= start());
  const origin = `http://127.0.0.1:${server.address().port}`;
  const settings = { language, theme, packageId: "all", firstRunDone: true };
  const records = [
    ...Object.entries(isFirstRun ? {} : { settings, ...stored }),
    ...draftRecords(drafts),
  ].map(([name, value]) => [name, JSON.stringify(value)]);

  const context = await browser.newContext({
    baseURL: origin,
    viewport,
    hasTouch: true,
    isMobile: true,
    locale: language,
    permissions: ["clipboard-read", "clipboard-write"],
    serviceWorkers: "block",
    ...options,
  });
  context.setDefaultTimeout(15_000);
  const page = await context.newPage();
  // In the page itself: what another page stores may arrive after the app has read it.
  await page.goto("/icon-192.png");
  await page.evaluate((entries) => {
    for (const entry of entries) localStorage.setItem(...entry);
  }, records);
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error") errors.push(message.text());
  });
  await setScreen(page, viewport);
  await page.addInitScript(watchHistory);
  await prepare?.(page);
  await page.goto(path);
  await page.getByRole("heading", { level: 1 }).waitFor();

  return {
    page,
    errors,
    t: translator(language),
    close: () => context.close(),
  };
};
