import { useCallback, useEffect, useState } from "react";
import { logToolClosed, logToolOpened } from "../../state/assessment/log.js";
import {
  changeDraft,
  changeWork,
  draftKey,
  useDrafts,
  writePendingDrafts,
} from "../../state/drafts.js";
import { openWork } from "../../state/work.js";
import { useLoading } from "./useLoading.js";

/** A tool's draft while the tool is open, which an assessment's log records. */
export const useToolDraft = (place, { schema, initialWork }) => {
  const { toolId } = place;
  const key = draftKey(place);
  const isOpen = useDrafts((drafts) => Boolean(drafts[key]));
  const [arrival, setArrival] = useState();
  const { retry } = useLoading(
    useCallback(async () => {
      const arrived = await openWork(place, { schema, initialWork });
      if (arrived) setArrival(arrived);
    }, [place, schema, initialWork]),
  );

  useEffect(() => {
    logToolOpened(toolId);
    return () => {
      logToolClosed(toolId);
      writePendingDrafts();
    };
  }, [toolId]);

  const setWork = useCallback((change) => changeWork(place, change), [place]);

  const startAfresh = useCallback(() => {
    changeDraft(place, () => ({
      content: initialWork,
      documentId: null,
      isChanged: false,
    }));
  }, [place, initialWork]);

  return { key, isOpen, arrival, retry, setWork, startAfresh };
};
