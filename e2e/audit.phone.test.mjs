import { PHONE } from "./support/app.mjs";
import { auditScreens } from "./support/auditScreens.mjs";

auditScreens({ viewport: PHONE, language: "en", theme: "light" });
