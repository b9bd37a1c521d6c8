import Slider from "@react-native-community/slider";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Stack, Text } from "../../components/controls/index.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { announce } from "../../device/announce";
import { Expr } from "../../engine/index.js";
import { useColours } from "../../theme.js";
import { styles } from "./Graph.style.js";
import { NumberFields } from "./NumberFields.js";
import {
  exactValueOf,
  MAX_STEPS,
  positionOf,
  readSettings,
  settingTexts,
  slideTo,
  stepCount,
} from "./sliders.js";
import { withItem } from "./work.js";

const ALL_DIGITS = 20;

export const SliderList = ({ sliders, setWork }) =>
  sliders.map((slider) => (
    <SliderRow key={slider.name} {...slider} setWork={setWork} />
  ));

const SliderRow = memo(function SliderRow({ setWork, ...slider }) {
  const { t } = useTranslation();
  const { brand, border } = useColours();
  const { decimal, speak } = useMaths();
  const [isSetting, setSetting] = useState(false);
  const { name } = slider;
  const [position, last] = [positionOf(slider), stepCount(slider)];
  const shown = (which) => decimal(exactValueOf(which), ALL_DIGITS);
  const value = shown(slider);
  const store = (next) =>
    setWork(({ sliders }) => ({ sliders: withItem(sliders, next) }));

  const stepBy = (steps) => {
    const next = slideTo(slider, Math.min(last, Math.max(0, position + steps)));
    store(next);
    announce(
      speak(Expr.node("equation", Expr.variable(name), shown(next).expr)),
    );
  };

  return (
    <Stack>
      <View style={styles.slider}>
        <Text variant="strong" style={styles.sliderValue}>
          {`${name} = ${value.text.replace("-", "−")}`}
        </Text>
        <View style={styles.sliderControls}>
          <IconButton
            icon="minus"
            label={t("graph.decrease", { name })}
            onPress={() => stepBy(-1)}
          />
          <Slider
            aria-label={name}
            aria-valuemin={slider.min}
            aria-valuemax={slider.max}
            aria-valuenow={slider.value}
            aria-valuetext={speak(value.expr)}
            accessibilityValue={{ text: speak(value.expr) }}
            maximumValue={last}
            step={1}
            value={position}
            thumbTintColor={brand}
            minimumTrackTintColor={brand}
            maximumTrackTintColor={border}
            style={styles.track}
            onValueChange={(next) => store(slideTo(slider, Math.round(next)))}
          />
          <IconButton
            icon="plus"
            label={t("graph.increase", { name })}
            onPress={() => stepBy(1)}
          />
          <IconButton
            icon={isSetting ? "chevron-up" : "tune-variant"}
            label={t("graph.sliderSettings", { name })}
            aria-expanded={isSetting}
            onPress={() => setSetting(!isSetting)}
          />
        </View>
      </View>
      {isSetting && <Settings slider={slider} onChange={store} />}
    </Stack>
  );
});

const Settings = ({ slider, onChange }) => {
  const { t } = useTranslation();
  const [texts, setTexts] = useState(() => settingTexts(slider));
  const { failures, problem } = readSettings(texts);

  const change = (next) => {
    setTexts(next);
    const { settings } = readSettings(next);
    if (settings) onChange({ ...slider, ...settings });
  };

  return (
    <NumberFields
      texts={texts}
      labelOf={(key) => t(`graph.slider.${key}`, { name: slider.name })}
      failures={failures}
      problem={problem && t(`graph.errors.${problem}`, { most: MAX_STEPS })}
      onChange={change}
    />
  );
};
