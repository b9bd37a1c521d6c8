import Slider from "@react-native-community/slider";
import { memo, useState } from "react";
import { View } from "react-native";
import {
  Adjustable,
  NumberDialog,
} from "../../../components/audioGraph/index.js";
import {
  IconButton,
  Stack,
  Text,
  Touchable,
} from "../../../components/controls/index.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { KeyRow } from "../../../components/shortcuts/rows.js";
import { announce } from "../../../device/announce";
import { Expr, fromNeutral } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { styles } from "../Graph.style.js";
import { withItem } from "../work.js";
import {
  exactValueOf,
  MAX_STEPS,
  positionOf,
  readValue,
  slideTo,
  stepCount,
  valueText,
} from "./sliders.js";
import { useHeldSlider, useThumb } from "./thumb.js";
import { SliderSettings } from "./SliderSettings.js";

const ALL_DIGITS = 20;
const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -MAX_STEPS,
  End: MAX_STEPS,
};

export const SliderList = ({ graph: { sliders, rows }, setWork }) => {
  const showsValues = rows.some(
    ({ value, derivatives, failure }) => value || derivatives || failure,
  );
  return sliders.map((slider) => (
    <KeyRow key={slider.name}>
      <SliderRow {...slider} showsValues={showsValues} setWork={setWork} />
    </KeyRow>
  ));
};

/** The one part of a row that follows a sliding thumb every frame. */
const SliderValue = ({ stored }) => {
  const slider = useHeldSlider(stored.name) ?? stored;
  const text = fromNeutral(valueText(slider), useLanguage().language);
  return (
    <Text variant="strong" colour="brand">
      {`${slider.name} = ${text.replace("-", "−")}`}
    </Text>
  );
};

const SliderRow = memo(function SliderRow({ showsValues, setWork, ...slider }) {
  const { t } = useLanguage();
  const { brand, border } = useColours();
  const { decimal, speak } = useMaths();
  const [isSetting, setSetting] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const { name } = slider;
  const value = decimal(exactValueOf(slider), ALL_DIGITS);
  const spoken = speak(value.expr);
  const store = (next) =>
    setWork(({ sliders }) => ({ sliders: withItem(sliders, next) }));
  const thumb = useThumb(store, showsValues);

  const movedBy = (steps) => slideTo(slider, positionOf(slider) + steps);

  const storeAndSay = (next) => {
    const { expr } = decimal(exactValueOf(next), ALL_DIGITS);
    store(next);
    announce(speak(Expr.node("equation", Expr.variable(name), expr)));
  };
  const step = (steps) => storeAndSay(movedBy(steps));

  // A phone's slider answers the keyboard itself; the browser's does not.
  const slideByKey = (event) => {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    store(movedBy(KEY_STEPS[event.key]));
  };

  return (
    <Stack>
      <View style={styles.slider}>
        <Touchable
          isSymbolic
          command="graph.sliderValue"
          label={t("graph.sliderValue", { name })}
          style={styles.sliderValue}
          onPress={() => setTyping(true)}
        >
          <SliderValue stored={slider} />
        </Touchable>
        <View style={styles.sliderControls}>
          <IconButton
            icon="minus"
            command="graph.decrease"
            label={t("graph.decrease", { name })}
            onPress={() => step(-1)}
          />
          <Adjustable
            label={name}
            value={spoken}
            style={styles.grow}
            onStep={(steps) => store(movedBy(steps))}
          >
            <Slider
              testID="slider"
              importantForAccessibility="no-hide-descendants"
              aria-label={name}
              aria-valuemin={slider.min}
              aria-valuemax={slider.max}
              aria-valuenow={slider.value}
              aria-valuetext={spoken}
              maximumValue={stepCount(slider)}
              step={1}
              value={positionOf(slider)}
              thumbTintColor={brand}
              minimumTrackTintColor={brand}
              maximumTrackTintColor={border}
              style={styles.track}
              tabIndex={0}
              onKeyDown={slideByKey}
              onSlidingStart={thumb.hold}
              onValueChange={(next) => thumb.move(slideTo(slider, next))}
              onSlidingComplete={thumb.release}
            />
          </Adjustable>
          <IconButton
            icon="plus"
            command="graph.increase"
            label={t("graph.increase", { name })}
            onPress={() => step(1)}
          />
          <IconButton
            icon={isSetting ? "chevron-up" : "tune-variant"}
            command="graph.sliderSettings"
            label={t("graph.sliderSettings", { name })}
            aria-expanded={isSetting}
            onPress={() => setSetting(!isSetting)}
          />
        </View>
      </View>
      {isSetting && <SliderSettings slider={slider} onChange={store} />}
      {isTyping && (
        <NumberDialog
          title={t("graph.sliderValue", { name })}
          labels={{ value: name }}
          suggested={{
            value: valueText(slider),
          }}
          read={(texts) => readValue(slider, texts)}
          onClose={() => setTyping(false)}
          onSubmit={(next) => {
            setTyping(false);
            setSetting(false);
            storeAndSay(next);
          }}
        />
      )}
    </Stack>
  );
});
