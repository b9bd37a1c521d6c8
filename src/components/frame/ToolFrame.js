import { Redirect } from "expo-router";
import { useCallback, useRef } from "react";
import { toolTitle } from "../../language/toolTitle.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useDrafts } from "../../state/drafts.js";
import { useNotify } from "../controls/index.js";
import { KeyPadDock } from "../field/KeyPadDock.js";
import { Column, Screen } from "./Page.js";
import { ReadFailure } from "./ReadFailure.js";
import { ToolBoundary } from "./ToolBoundary.js";
import { ToolHeader } from "./ToolHeader.js";
import { useToolDraft } from "./useToolDraft.js";

/**
 * The frame around every tool. `body` gets `{ work, setWork }`, in a scrolling
 * column or, with `layout="fill"`, in all the room that is left. `schema` and
 * `initialWork` must be constants.
 */
export const ToolFrame = (props) => {
  const { t } = useLanguage();
  const { allowedToolIds, prefix } = useRestrictions();
  if (!allowedToolIds.includes(props.toolId)) return <Redirect href="/" />;
  const title = toolTitle(props.toolId, t);

  return (
    <Screen title={title}>
      <OpenTool {...props} key={prefix} prefix={prefix} title={title} />
    </Screen>
  );
};

const OpenTool = ({ body, layout, title, ...tool }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const { key, isOpen, documentId, retry, setWork, startAfresh } =
    useToolDraft(tool);
  const clear = useCallback(
    () => notify(t("frame.startedAfresh"), { undo: startAfresh() }),
    [notify, t, startAfresh],
  );

  return (
    <>
      <ToolHeader
        toolId={tool.toolId}
        title={title}
        isOpen={isOpen}
        documentId={documentId}
        onStartAfresh={clear}
      />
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
