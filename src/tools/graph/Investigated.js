import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Investigation } from "../../components/audioGraph/index.js";
import { useDock } from "../../components/field/dock.js";

/** Is spoken each time that it is `asked`, and scrolls into view once it has its length. */
export const Investigated = ({ asked, ...props }) => {
  const { scrollRef } = useDock();
  const { run, situation } = props.audio;
  const view = useRef();
  const shown = useRef();
  const isReady = Boolean(situation.outlook);

  useEffect(() => run("investigate"), [asked, run]);

  useEffect(() => {
    if (!isReady || shown.current === asked) return;
    shown.current = asked;
    const scroller = scrollRef.current;
    view.current.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
      scroller.scrollTo({ y, animated: false }),
    );
  }, [asked, isReady, scrollRef]);

  return (
    <View ref={view} collapsable={false}>
      <Investigation {...props} />
    </View>
  );
};
