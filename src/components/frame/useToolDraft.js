import { useCallback, useEffect, useMemo } from "react";
import { logToolClosed, logToolOpened } from "../../state/assessment/log.js";
import {
  changeDraft,
  changeWork,
  draftKey,
  openDraft,
  useDrafts,
  writePendingDrafts,
} from "../../state/drafts.js";
import { useLoading } from "./useLoading.js";

/** A tool's draft while the tool is open, which an assessment's log records. */
export const useToolDraft = ({ prefix, toolId, schema, initialWork }) => {
  const place = useMemo(() => ({ prefix, toolId }), [prefix, toolId]);
  const key = draftKey(place);
  const isOpen = useDrafts((drafts) => Boolean(drafts[key]));
  const documentId = useDrafts((drafts) => drafts[key]?.documentId);
  const { retry } = useLoading(
    useCallback(
      () => openDraft(place, { schema, initialWork }),
      [place, schema, initialWork],
    ),
  );

  useEffect(() => {
    logToolOpened(toolId);
    return () => {
      logToolClosed(toolId);
      writePendingDrafts();
    };
  }, [toolId]);

  const setWork = useCallback((change) => changeWork(place, change), [place]);

  /** Returns a function that brings the earlier work back. */
  const startAfresh = useCallback(() => {
    const earlier = useDrafts.getState()[draftKey(place)];
    changeDraft(place, () => ({
      content: initialWork,
      documentId: null,
      isChanged: false,
    }));
    return () => changeDraft(place, () => earlier);
  }, [place, initialWork]);

  return { key, isOpen, documentId, retry, setWork, startAfresh };
};
