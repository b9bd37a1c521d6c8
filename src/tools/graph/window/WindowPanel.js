import { useState } from "react";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import {
  Button,
  IconButton,
  Row,
  Stack,
} from "../../../components/controls/index.js";
import { AngleChoice } from "../../../components/solutions/AngleChoice.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { fieldsOf } from "../fieldsOf.js";
import { styles } from "../Graph.style.js";
import { readWindow } from "./viewWindow.js";

const ZOOMS = ["zoomInX", "zoomOutX", "zoomInY", "zoomOutY"];
const PAN_ICONS = {
  panLeft: "arrow-left",
  panRight: "arrow-right",
  panUp: "arrow-up",
  panDown: "arrow-down",
};

export const WindowPanel = ({ work, setWork, axes, control, onEdit }) => {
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
        <Button style={styles.stretch} {...propsOf("equalScale")} />
      </Row>
      <Edges
        axes={axes}
        edges={work.edges}
        onChange={(edges) => setWork({ edges, isWindowSet: true })}
      />
      <AngleChoice
        command="maths.angle"
        value={work.angle}
        onChange={(angle) => {
          setWork({ angle });
          onEdit();
        }}
      />
    </Stack>
  );
};

/** Half-typed edges stay here, and the graph keeps its last possible window. */
const Edges = ({ edges, axes, onChange }) => {
  const { t } = useLanguage();
  const [draft, setDraft] = useState();
  const texts = draft?.base === edges ? draft.texts : edges;

  const change = (edge, text) => {
    const next = { ...texts, [edge]: text };
    const isPossible = Boolean(readWindow(next).window);
    setDraft(isPossible ? undefined : { base: edges, texts: next });
    if (isPossible) onChange(next);
  };

  return (
    <NumberFields
      compact
      columns={2}
      fields={fieldsOf(texts, readWindow(texts).outcomes, (edge) =>
        t(`graph.edges.${edge.endsWith("Min") ? "lowest" : "highest"}`, {
          letter: axes[edge[0]],
        }),
      )}
      onChange={change}
    />
  );
};
