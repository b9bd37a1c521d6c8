import { Redirect } from "expo-router";
import { useCallback, useMemo, useRef } from "react";
import { toolTitle } from "../../language/toolTitle.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useDrafts } from "../../state/drafts.js";
import { KeyPadDock } from "../field/KeyPadDock.js";
import { Arrival } from "./Arrival.js";
import { Column, Screen } from "./Page.js";
import { ReadFailure } from "./ReadFailure.js";
import { ToolBoundary } from "./ToolBoundary.js";
import { ToolHeader } from "./ToolHeader.js";
import { PlaceContext, useUndoPoints } from "./undoPoints.js";
import { useToolDraft } from "./useToolDraft.js";

/**
 * The frame around every tool. `body` gets `{ work, setWork }`, in a scrolling
 * column or, with `layout="fill"`, in all the room that is left. `schema` and
 * `initialWork` must be constants.
 */
export const ToolFrame = (props) => {
  const toolId = props.tool.id;
  const { t } = useLanguage();
  const { allowedToolIds, prefix } = useRestrictions();
  const place = useMemo(() => ({ prefix, toolId }), [prefix, toolId]);
  if (!allowedToolIds.includes(toolId)) return <Redirect href="/" />;
  const title = toolTitle(toolId, t);

  return (
    <Screen title={title}>
      <PlaceContext value={place}>
        <OpenTool {...props} key={prefix} place={place} title={title} />
      </PlaceContext>
    </Screen>
  );
};

const OpenTool = ({ place, body, layout, title, tool, ...work }) => {
  const { t } = useLanguage();
  const markUndoPoint = useUndoPoints();
  const { key, isOpen, arrival, retry, setWork, startAfresh } = useToolDraft(
    place,
    work,
  );
  const clear = useCallback(() => {
    const offerUndo = markUndoPoint();
    startAfresh();
    offerUndo(t("frame.startedAfresh"));
  }, [markUndoPoint, t, startAfresh]);

  return (
    <>
      <ToolHeader
        tool={tool}
        title={title}
        isOpen={isOpen}
        onStartAfresh={clear}
      />
      {arrival && <Arrival {...arrival} />}
      {retry && (
        <Column>
          <ReadFailure retry={retry} />
        </Column>
      )}
      {isOpen && (
        <ToolBoundary onStartAfresh={clear}>
          <ToolBody
            body={body}
            layout={layout}
            draftKey={key}
            setWork={setWork}
          />
        </ToolBoundary>
      )}
    </>
  );
};

const ToolBody = ({ layout, ...props }) => {
  const scrollRef = useRef(null);
  const body = <Work {...props} />;

  return (
    <KeyPadDock scrollRef={scrollRef}>
      {layout === "fill" ? body : <Column ref={scrollRef}>{body}</Column>}
    </KeyPadDock>
  );
};

// Only this follows the work, so that a key press redraws nothing of the frame.
const Work = ({ body: Body, draftKey, setWork }) => {
  const work = useDrafts((drafts) => drafts[draftKey]?.content);
  return work && <Body work={work} setWork={setWork} />;
};
