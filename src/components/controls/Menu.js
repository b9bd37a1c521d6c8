import { useState } from "react";
import { View } from "react-native";
import { Shortcut } from "../shortcuts/useCommand.js";
import { IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Dialog, useCloseFirst } from "./Dialog.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/**
 * A button that opens `items`, each `{ label, icon, onPress }`. One with a
 * `command` also answers its key while the menu is closed.
 */
export const Menu = ({ label, title = label, items, ...props }) => {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        {...props}
      />
      {items.map(
        ({ command, label: name, disabled, onPress }) =>
          command && (
            <Shortcut
              key={command}
              command={command}
              label={name}
              run={disabled ? undefined : onPress}
            />
          ),
      )}
      {isOpen && (
        <Items title={title} items={items} onClose={() => setOpen(false)} />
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
