import { SMALL_PHONE_SIDEWAYS } from "./support/app.mjs";
import { auditScreens } from "./support/auditScreens.mjs";

auditScreens({
  viewport: SMALL_PHONE_SIDEWAYS,
  language: "nl",
  theme: "highContrast",
});
