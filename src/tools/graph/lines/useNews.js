import { useEffect, useRef, useState } from "react";
import { useSteady } from "../../../components/useSteady.js";
import { announceLater } from "../../../device/announceLater.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { newsOf } from "./news.js";

const PAUSE_MS = 900;

/** Returns `noteEdit(list, name)`. Its news is spoken once typing pauses and nothing `isPending`. */
export const useNews = (graph, voiceOf, isPending) => {
  const { t } = useLanguage();
  const [edit, setEdit] = useState();
  const told = useRef();

  const tell = useSteady(() => {
    told.current = edit;
    const text = newsOf(edit, graph, voiceOf(), t);
    const wait = Math.max(0, edit.at + PAUSE_MS - Date.now());
    return text ? announceLater(text, wait) : undefined;
  });
  useEffect(
    () => (edit && !isPending && told.current !== edit ? tell() : undefined),
    [edit, isPending, tell],
  );

  return (list, name) => {
    const at = Date.now();
    const { letters, window } =
      at < edit?.at + PAUSE_MS
        ? edit
        : { ...graph, letters: graph.read.letters };
    setEdit({ list, name, at, letters, window });
  };
};
