import { useRef, useState } from "react";
import { View } from "react-native";
import { Button, Dialog } from "../controls/index.js";
import { KeyPadDock } from "../field/KeyPadDock.js";
import { MathField } from "../field/MathField.js";
import { styles } from "./AudioGraph.style.js";

/**
 * Asks for the numbers named in `labels`, with `suggested` texts until one is typed in.
 * `read(texts)` gives `{ outcomes, values }`, and `onSubmit` gets the values.
 */
export const NumberDialog = ({
  title,
  labels,
  suggested,
  read,
  onSubmit,
  onClose,
  children,
}) => {
  const [typed, setTyped] = useState();
  const texts = { ...suggested, ...typed };
  const last = useRef();
  const { outcomes, values } = read(texts);
  const names = Object.keys(labels);
  const submit = () => values && onSubmit(values);

  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <KeyPadDock isInline>
        <View style={styles.fields}>
          {names.map((name, index) => (
            <MathField
              key={name}
              ref={name === names.at(-1) ? last : undefined}
              autoFocus={index === 0}
              label={labels[name]}
              value={texts[name]}
              failure={outcomes[name]}
              style={styles.field}
              onChange={(text) => setTyped({ ...typed, [name]: text })}
              onSubmit={
                name === names.at(-1) ? submit : () => last.current.focus()
              }
            />
          ))}
        </View>
      </KeyPadDock>
      <Button primary command="audio.go" disabled={!values} onPress={submit} />
    </Dialog>
  );
};
