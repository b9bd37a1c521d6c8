// Words that tables in English and Dutch use in a fixed way.

const oneOf = (words, flags = "i") =>
  new RegExp(`^(?:${words.trim().split(/\s+/).join("|")})$`, flags);

export const MISSING_VALUE = oneOf(String.raw`
  [-–—?.*/]+ #[a-z/0]+[!?]? n[./]?a\.? nan -?inf null none n\.?v\.?t\.? n\.?b\.?
`);

/** These only raise a question; nothing is left out unasked. */
export const SUMMARY_LABEL = oneOf(String.raw`
  (?:grand\s|sub|eind)?totaa?ls?:? sum:? som:? mean:? average:? avg\.?:?
  gemiddelde?:? gem\.?:? mediaa?n:?
`);

export const KNOWN_UNIT = oneOf(
  String.raw`
  [%‰€$£¥] °\s?[CF]? º[CF]? EUR USD GBP p ct K h u min sec rad ppm dB rpm bpm lux
  [kcdmµμn]?(?:m[²³23]?|g|s|[lL]|mol)(?:/(?:s[²2]?|h|u|[lL]|mol|c?m[³3]))?
  [kMGhmµμ]?(?:N|J|W|Wh|V|A|Pa|Hz|Ω|bar|cal) ft lbs? oz mph
`,
  "",
);

/** A school class such as "4H", beside which "4V" is no voltage. */
export const CLASS_CODE = /^\d{1,2}[A-Z][a-z\d]?$/;

/** A number with a sign of doubt, or a mark such as "7-" or "6½". */
export const SPOILT_NUMBER = /^\d[\d.,]*[?*¼½¾-]$/;

/** After a number these make it a date or a time, not a measurement. */
export const DATE_WORD = oneOf(String.raw`
  [ap]\.?m\.? (?:jan|feb|mar|mrt|apr|jun|jul|aug|sept?|o[ck]t|nov|dec)\.?
  (?:janu|febru)ar[iy] march maart april may mei jun[ei] jul[iy] august(?:us)?
  (?:septem|o[ck]to|novem|decem)ber
`);
