import { i18n } from "./i18n.js";

const format = (moment, options) =>
  new Date(moment).toLocaleString(i18n.t("app.locale"), options);

const HOURS_AND_MINUTES = { hour: "2-digit", minute: "2-digit" };

/** "6 Jan 2027, 09:05" */
export const formatMoment = (moment) =>
  format(moment, {
    day: "numeric",
    month: "short",
    year: "numeric",
    ...HOURS_AND_MINUTES,
  });

/** "09:05:30" */
export const formatTime = (moment) =>
  format(moment, { ...HOURS_AND_MINUTES, second: "2-digit" });
