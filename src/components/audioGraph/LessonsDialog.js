import { LESSON_NAMES, planLesson } from "../../audio/lessons.js";
import { LEAD_IN_MS } from "../../audio/plan.js";
import { usePlayer } from "../../audio/usePlayer.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Button, Dialog, Notice, Stack, Text } from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";

export const LessonsDialog = ({ onClose }) => {
  const { t } = useLanguage();
  const { play, hasFailed } = usePlayer();

  return (
    <Dialog title={t("audio.learn")} onClose={onClose}>
      <Text>{t("audio.learnIntro")}</Text>
      {hasFailed && <Notice isSilent>{t("audio.noSound")}</Notice>}
      <Stack>
        {LESSON_NAMES.map((name) => {
          const label = t(`audio.lessons.${name}`);
          return (
            <Button
              key={name}
              icon="play"
              label={label}
              style={styles.lesson}
              onPress={() =>
                play({
                  plan: planLesson(name),
                  leadIn: LEAD_IN_MS,
                  speech: label,
                })
              }
            />
          );
        })}
      </Stack>
    </Dialog>
  );
};
