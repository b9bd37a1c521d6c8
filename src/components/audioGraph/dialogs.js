import { useEffect, useState } from "react";
import { areaInputs, likelyBounds } from "../../audio/measuring.js";
import { searchArea, toFloat, toText } from "../../engine/index.js";
import { approximation } from "../../language/decimals.js";
import { useLanguage } from "../../language/useLanguage.js";
import { readFields, readNumber } from "../answers/readNumber.js";
import { Choice, Text } from "../controls/index.js";
import { useSearch } from "../useSearch.js";
import { NumberDialog } from "./NumberDialog.js";

const TYPED_DIGITS = 7;
const AXIS = "axis";

const readPlace = (text, angle) =>
  readNumber(text, {
    isReal: true,
    angle,
    check: (exact) => !Number.isFinite(toFloat(exact)) && { error: "tooLarge" },
  });

/** A place as its field's text: exact, or else a decimal that is then taken as typed. */
const textOf = (x, angle) =>
  x
    ? toText(x.exact ?? approximation(x.value, TYPED_DIGITS), {
        language: "neutral",
        angle,
      })
    : "";

/** Asks for the x of `command`: Go to, or the tangent. */
export const PlaceDialog = ({ audio, command, onClose }) => {
  const { t } = useLanguage();
  const { angle, cursor } = audio.situation;
  return (
    <NumberDialog
      title={t(`audio.${command}`)}
      labels={{ x: audio.voiceOf().axes.x }}
      suggested={{ x: textOf(command === "tangent" && cursor?.x, angle) }}
      read={(texts) => readFields(texts, (text) => readPlace(text, angle))}
      onClose={onClose}
      onSubmit={({ x }) => {
        onClose();
        audio.run(command, x);
      }}
    />
  );
};

const search = ({ inputs, bounds: [from, to], ...options }) =>
  searchArea(inputs, { from, to, ...options });

export const AreaDialog = ({ audio: { situation, voiceOf, run }, onClose }) => {
  const { curve, curves, angle, allowDerivatives } = situation;
  const [written, spoken] = [voiceOf({ isWritten: true }), voiceOf()];
  const [otherKey, setOtherKey] = useState(AXIS);
  const [request, setRequest] = useState();
  const { outcome } = useSearch(search, request);
  const others = curves.filter((each) => each !== curve);
  const other = others.find(({ key }) => key === otherKey);
  const [from, to] = likelyBounds(situation, other);

  const measure = (bounds) => {
    const inputs = areaInputs(situation, bounds, other);
    setRequest({ inputs, bounds, other, angle, allowDerivatives });
  };

  useEffect(() => {
    if (!outcome) return;
    onClose();
    run("area", { bounds: request.bounds, other: request.other, outcome });
  }, [outcome, request, run, onClose]);

  return (
    <NumberDialog
      title={written.t("area")}
      labels={{ from: written.t("from"), to: written.t("to") }}
      suggested={{ from: textOf(from, angle), to: textOf(to, angle) }}
      read={(texts) => readFields(texts, (text) => readPlace(text, angle))}
      onClose={onClose}
      onSubmit={(values) => measure([values.from, values.to])}
    >
      {others.length > 0 && (
        <Choice
          command="audio.upTo"
          label={written.t("upTo")}
          value={otherKey}
          options={[
            { value: AXIS, label: written.t("axis") },
            ...others.map((each) => ({
              value: each.key,
              label: written.name(each),
              name: spoken.name(each),
            })),
          ]}
          onChange={setOtherKey}
        />
      )}
      {request && <Text variant="small">{written.t("searching")}</Text>}
    </NumberDialog>
  );
};
