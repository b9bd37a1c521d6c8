import { useState } from "react";
import { View } from "react-native";
import { Shortcut } from "../shortcuts/useCommand.js";
import { IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Dialog, useCloseFirst } from "./Dialog.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useLabelOf } from "./useLabelOf.js";

/**
 * A button that opens `items`, each `{ label, icon, onPress }`. One with a
 * `command` is named by it, and answers its key while the menu is closed too.
 */
export const Menu = ({ title, items: given, ...props }) => {
  const [isOpen, setOpen] = useState(false);
  const labelOf = useLabelOf();
  const items = given.map((item) => ({ ...item, label: labelOf(item) }));

  return (
    <>
      <IconButton
        icon="dots-vertical"
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        {...props}
      />
      {items.map(
        ({ command, label, disabled, onPress }) =>
          command && (
            <Shortcut
              key={command}
              command={command}
              label={label}
              run={disabled ? undefined : onPress}
            />
          ),
      )}
      {isOpen && (
        <Items
          title={title ?? labelOf(props)}
          items={items}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const Items = ({ title, items, onClose }) => {
  const { closeAndRun, dialogProps } = useCloseFirst(onClose);

  return (
    <Dialog title={title} {...dialogProps}>
      <View>
        {items.map((item) => (
          <Touchable
            key={item.label}
            label={item.label}
            command={item.command}
            disabled={item.disabled}
            style={styles.listItem}
            onPress={() => closeAndRun(item.onPress)}
          >
            {item.icon && <Icon name={item.icon} />}
            <Text style={styles.grow}>{item.label}</Text>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
};
