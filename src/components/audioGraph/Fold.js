import { useState } from "react";
import { Button } from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";

/** A button that shows and hides its children. */
export const Fold = ({ command, whenClosed, children }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={isOpen ? "chevron-up" : "chevron-down"}
        command={command}
        aria-expanded={isOpen}
        style={styles.start}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen ? children : whenClosed}
    </>
  );
};
