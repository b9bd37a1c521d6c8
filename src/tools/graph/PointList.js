import { View } from "react-native";
import { NumberFields } from "../../components/answers/NumberFields.js";
import {
  Button,
  IconButton,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { Result } from "../../components/maths/Result.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { useLanguage } from "../../language/useLanguage.js";
import { fieldsOf } from "./fieldsOf.js";
import { styles } from "./Graph.style.js";
import { useListItem } from "./useListItem.js";
import { blankPoint, withItem } from "./work.js";

const HAS_LETTER = /[a-z]/i;

export const PointList = ({ graph: { points, options }, setWork, onEdit }) => {
  const { t } = useLanguage();
  const next = blankPoint(points.map(({ entry }) => entry));
  return (
    <Stack>
      {points.length === 0 && (
        <Text variant="small">{t("graph.noPoints")}</Text>
      )}
      {points.map((point, index) => (
        <PointRow
          key={point.entry.name}
          point={point}
          index={index}
          angle={options.angle}
          setWork={setWork}
          onEdit={onEdit}
        />
      ))}
      <Button
        command="graph.addPoint"
        icon="plus"
        disabled={!next}
        style={styles.start}
        onPress={() =>
          setWork((work) => ({ points: withItem(work.points, next) }))
        }
      />
    </Stack>
  );
};

const PointRow = ({ point, index, angle, setWork, onEdit }) => {
  const { t } = useLanguage();
  const { entry } = point;
  const { name, ...texts } = entry;
  const { change, remove } = useListItem({
    list: "points",
    entry,
    index,
    title: name,
    setWork,
  });
  const labelOf = (axis) => t("graph.coordinate", { axis, name });
  const worked = ["x", "y"].filter(
    (axis) => point[axis]?.exact && HAS_LETTER.test(entry[axis]),
  );

  return (
    <KeyRow>
      <View>
        <View style={styles.point}>
          <View style={styles.grow}>
            <NumberFields
              keys="function"
              compact
              fields={fieldsOf(texts, point, labelOf)}
              onChange={(axis, text) => {
                change({ [axis]: text });
                onEdit("points", name);
              }}
            />
          </View>
          <IconButton
            icon="delete-outline"
            command="graph.delete"
            label={t("graph.deletePoint", { name })}
            onPress={remove}
          />
        </View>
        {worked.map((axis) => (
          <Result
            key={axis}
            label={labelOf(axis)}
            outcome={point[axis]}
            angle={angle}
            size={18}
          />
        ))}
      </View>
    </KeyRow>
  );
};
