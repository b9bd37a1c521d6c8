import {
  Button,
  Dialog,
  Row,
  TextField,
} from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";

export const ColumnDialog = ({
  columns,
  index,
  onRename,
  onRemove,
  onClose,
}) => {
  const { t } = useLanguage();
  const title = t("statistics.columnNumber", { number: index + 1 });
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        label={t("statistics.columnName")}
        value={columns[index].name}
        placeholder={title}
        autoFocus
        onChangeText={onRename}
        onSubmitEditing={onClose}
      />
      <Row>
        <Button primary command="statistics.done" onPress={onClose} />
        <Button
          icon="delete-outline"
          command="statistics.removeColumn"
          onPress={onRemove}
        />
      </Row>
    </Dialog>
  );
};
