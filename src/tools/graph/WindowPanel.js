import { useState } from "react";
import {
  Button,
  IconButton,
  Row,
  Stack,
} from "../../components/controls/index.js";
import { AngleChoice } from "../../components/solutions/AngleChoice.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles } from "./Graph.style.js";
import { NumberFields } from "./NumberFields.js";
import { readWindow } from "./viewWindow.js";

const ZOOMS = ["zoomInX", "zoomOutX", "zoomInY", "zoomOutY"];
const PAN_ICONS = {
  panLeft: "arrow-left",
  panRight: "arrow-right",
  panUp: "arrow-up",
  panDown: "arrow-down",
};

export const WindowPanel = ({ work, setWork, control }) => {
  const { border } = useColours();
  const propsOf = (command) => ({
    command: `graph.${command}`,
    onPress: () => control.run(command),
  });

  return (
    <Stack>
      <Row>
        {ZOOMS.map((command) => (
          <Button key={command} style={styles.field} {...propsOf(command)} />
        ))}
      </Row>
      <Row>
        {Object.entries(PAN_ICONS).map(([command, icon]) => (
          <IconButton
            key={command}
            icon={icon}
            style={[styles.outlined, { borderColor: border }]}
            {...propsOf(command)}
          />
        ))}
        <Button style={styles.stretch} {...propsOf("resetWindow")} />
      </Row>
      <Edges edges={work.edges} onChange={(edges) => setWork({ edges })} />
      <AngleChoice
        command="equations.angle"
        value={work.angle}
        onChange={(angle) => setWork({ angle })}
      />
    </Stack>
  );
};

/** Half-typed edges stay here, and the graph keeps its last possible window. */
const Edges = ({ edges, onChange }) => {
  const { t } = useLanguage();
  const [draft, setDraft] = useState();
  const texts = draft?.base === edges ? draft.texts : edges;
  const { failures, problem } = readWindow(texts);

  const change = (next) => {
    const isPossible = Boolean(readWindow(next).window);
    setDraft(isPossible ? undefined : { base: edges, texts: next });
    if (isPossible) onChange(next);
  };

  return (
    <NumberFields
      texts={texts}
      labelOf={(edge) => t(`graph.edges.${edge}`)}
      failures={failures}
      problem={problem && t(`graph.errors.${problem}`)}
      onChange={change}
    />
  );
};
