import { FORMAT_KINDS } from "../../language/numberFormat.js";
import { useLanguage } from "../../language/useLanguage.js";
import { RadioList, Stack, Stepper } from "../controls/index.js";
import { useNumberFormat } from "./useNumberFormat.js";

export const NumberFormatPicker = ({ hideLabel }) => {
  const { t } = useLanguage();
  const [{ kind, count }, setFormat] = useNumberFormat();
  const { min, max } = FORMAT_KINDS[kind];

  return (
    <Stack>
      <RadioList
        command="settings.format"
        label={t("settings.format")}
        hideLabel={hideLabel}
        value={kind}
        options={Object.keys(FORMAT_KINDS).map((value) => ({
          value,
          label: t(`settings.formats.${value}`),
        }))}
        onChange={(next) =>
          setFormat({ kind: next, count: FORMAT_KINDS[next].usual })
        }
      />
      {min < max && (
        <Stepper
          command="settings.formatCount"
          label={t(kind === "decimals" ? "settings.places" : "settings.digits")}
          value={count}
          min={min}
          max={max}
          onChange={(next) => setFormat({ kind, count: next })}
        />
      )}
    </Stack>
  );
};
