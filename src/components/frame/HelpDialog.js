import { parse } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Dialog, Stack, Text } from "../controls/index.js";
import { ANY_LINE } from "../field/speakText.js";
import { Maths } from "../maths/Maths.js";

/** A tool's `help`: lines of `{ en, nl, example }`, the example in neutral notation. */
export const HelpDialog = ({ tool, title, onClose }) => {
  const { t } = useLanguage();

  return (
    <Dialog title={t("frame.helpWith", { title })} onClose={onClose}>
      {tool.help.map(({ example }, index) => (
        <Stack key={index}>
          <Text>{t(`${tool.id}.help.${index}`)}</Text>
          {example && (
            <Maths
              expr={parse(example, ANY_LINE).exact}

              bold
            />
          )}
        </Stack>
      ))}
    </Dialog>
  );
};
