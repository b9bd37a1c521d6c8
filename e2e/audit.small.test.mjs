import { SMALL_PHONE } from "./support/app.mjs";
import { auditScreens } from "./support/auditScreens.mjs";

auditScreens({ viewport: SMALL_PHONE, language: "nl", theme: "dark" });
