import { memo } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { Choice } from "../controls/index.js";

/** Sets `work.topic`. The tool's strings need `topic` and `topics.NAME`, which is also the command. */
export const Topics = memo(function Topics({ toolId, topics, topic, setWork }) {
  const { t } = useLanguage();
  return (
    <Choice
      hideLabel
      label={t(`${toolId}.topic`)}
      value={topic}
      options={topics.map((value) => ({
        value,
        command: `${toolId}.topics.${value}`,
      }))}
      onChange={(value) => setWork({ topic: value })}
    />
  );
});
