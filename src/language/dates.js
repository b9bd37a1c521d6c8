import { i18n } from "./i18n.js";

/** Making a formatter costs far more than using one, so each is made once. */
const formatWith = (options) => {
  const byLocale = {};
  return (moment) => {
    const locale = i18n.t("app.locale");
    byLocale[locale] ??= new Intl.DateTimeFormat(locale, options);
    return byLocale[locale].format(new Date(moment));
  };
};

const HOURS_AND_MINUTES = { hour: "2-digit", minute: "2-digit" };
const DATE = { day: "numeric", month: "short", year: "numeric" };
const TIME = { ...HOURS_AND_MINUTES, second: "2-digit" };

/** "6 Jan 2027, 09:05" */
export const formatMoment = formatWith({ ...DATE, ...HOURS_AND_MINUTES });

/** "09:05:30" */
export const formatTime = formatWith(TIME);

const formatDateAndTime = formatWith({ ...DATE, ...TIME });

const dayOf = (moment) => new Date(moment).toDateString();

/** The time of `moment`, with its date if that is not the day of `start`. */
export const formatTimeSince = (start, moment) =>
  (dayOf(moment) === dayOf(start) ? formatTime : formatDateAndTime)(moment);

/** "1 h 5 min 30 s", without the parts that are 0. A started second counts. */
export const formatDuration = (ms) => {
  const seconds = Math.ceil(ms / 1000);
  const parts = {
    hours: Math.floor(seconds / 3600),
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
  return Object.entries(parts)
    .filter(([unit, amount]) => amount || (!seconds && unit === "seconds"))
    .map(([unit, amount]) => i18n.t(`assessment.log.${unit}`, { amount }))
    .join(" ");
};
