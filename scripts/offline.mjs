import { generateSW } from "workbox-build";

await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*"],
  // The default skips node_modules, which is in the icon font's path.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: "/index.html",
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
  swDest: "dist/service-worker.js",
});
