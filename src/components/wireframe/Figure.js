import { memo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH } from "../../theme.js";
import { Spoken } from "../controls/index.js";
import { Drawing } from "./Drawing.js";
import { layOut } from "./layOut.js";
import { START_VIEW } from "./view.js";
import { styles } from "./Wireframe.style.js";

const FONT_SIZE = 17;
const MAX_FONT_SCALE = 1.4;

// On a phone held sideways, the title bar and the buttons stay in view too.
const HEIGHT_AROUND = 130;
const LEAST_ROOM = 160;

// On an upright phone a drawing fills the page's column, so it need not wait to be measured.
const likelyWidth = ({ width }) =>
  width < COLUMN_WIDTH ? Math.round(width * 0.9) : 0;

/** A drawing that fills the width, which `label` describes. */
export const Figure = ({ label, height = 280, ...scene }) => {
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(() => likelyWidth(screen));
  const fontSize = FONT_SIZE * Math.min(screen.fontScale, MAX_FONT_SCALE);
  const room = Math.max(LEAST_ROOM, screen.height - HEIGHT_AROUND);
  const frame = { width, height: Math.min(height, room) };
  const picture = width > 0 && layOut({ ...scene, frame, fontSize });
  return (
    <Spoken
      role="img"
      label={label}
      aria-busy={!picture}
      onLayout={({ nativeEvent }) =>
        setWidth(Math.round(nativeEvent.layout.width))
      }
      style={[styles.figure, { height: (picture || frame).height }]}
    >
      {picture && (
        <View aria-hidden style={styles.drawing}>
          <Drawing picture={picture} width={width} fontSize={fontSize} />
        </View>
      )}
    </Spoken>
  );
};

/** A small drawing without letters, which screen readers skip. */
export const Thumbnail = memo(function Thumbnail({ model, width, height }) {
  const picture = layOut({
    model,
    view: START_VIEW,
    frame: { width, height },
    fontSize: FONT_SIZE,
    margin: 3,
  });
  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }]}>
      <Drawing picture={picture} width={width} fontSize={FONT_SIZE} />
    </View>
  );
});
