import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Circle, G, Line } from "react-native-svg";
import { useColours } from "../../theme.js";
import { playheadOf } from "./playhead.js";

/** The x that is sounding, once a frame; nothing under reduced motion. */
const usePlayhead = (playing, window) => {
  const [moved, setMoved] = useState({});

  useEffect(() => {
    if (!playing) return undefined;
    let frame;
    let isOver = false;
    const follow = () => {
      setMoved({ playing, x: playheadOf(playing, window) });
      frame = requestAnimationFrame(follow);
    };
    AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isReduced || isOver || follow(),
    );
    return () => {
      isOver = true;
      cancelAnimationFrame(frame);
    };
  }, [playing, window]);

  return playing && moved.playing === playing ? moved.x : undefined;
};

/** The cursor on the plot, which follows the sound while that plays. */
export const AudioMarker = ({ audio: { situation, player }, toX, toY }) => {
  const { text } = useColours();
  const { curve, cursor, window } = situation;
  const x = usePlayhead(player.playing, window) ?? cursor?.x.value;
  if (x === undefined || !curve) return null;
  const y = curve.valueAt(x);

  return (
    <G testID="audio-marker" stroke={text} fill="none">
      <Line
        x1={toX(x)}
        x2={toX(x)}
        y1={toY(window.yMin)}
        y2={toY(window.yMax)}
      />
      {y >= window.yMin && y <= window.yMax && (
        <Circle cx={toX(x)} cy={toY(y)} r={9} strokeWidth={2} />
      )}
    </G>
  );
};
