import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { KeyListener } from "../../device/KeyListener";
import { useColours } from "../../theme.js";
import {
  createScope,
  dialogScopes,
  handleKey,
  ScopeContext,
} from "../shortcuts/scopes.js";
import { IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Heading } from "./Text.js";

/** Shown while mounted. Modal, unlike Paper's dialog, traps the focus. */
export const Dialog = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const { page, border } = useColours();
  const [scope] = useState(createScope);

  useEffect(() => {
    dialogScopes.add(scope);
    return () => dialogScopes.delete(scope);
  }, [scope]);

  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <ScopeContext value={scope}>
        <KeyListener onPress={handleKey}>
          <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
            <View
              onAccessibilityEscape={onClose}
              style={[
                styles.dialog,
                { backgroundColor: page, borderColor: border },
              ]}
            >
              <View style={styles.dialogHeader}>
                <Heading style={styles.grow}>{title}</Heading>
                <IconButton
                  icon="close"
                  label={t("controls.close")}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.dialogContent}
              >
                {children}
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </KeyListener>
      </ScopeContext>
    </Modal>
  );
};
