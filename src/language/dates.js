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

/** "6 Jan 2027, 09:05" */
export const formatMoment = formatWith({
  day: "numeric",
  month: "short",
  year: "numeric",
  ...HOURS_AND_MINUTES,
});

/** "09:05:30" */
export const formatTime = formatWith({
  ...HOURS_AND_MINUTES,
  second: "2-digit",
});

const dayOf = (moment) => new Date(moment).toDateString();

/** The time of `moment`, with its date if that is not the day of `start`. */
export const formatTimeSince = (start, moment) =>
  (dayOf(moment) === dayOf(start) ? formatTime : formatMoment)(moment);
