import { useCallback, useState } from "react";
import { useAnswer } from "../../../components/answers/deferred.js";
import { Button, Notice } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { readTableText } from "../readTable.js";
import { ColumnChoice } from "./ColumnChoice.js";
import { Question } from "./Question.js";
import { describeTable, Report } from "./Report.js";
import { RowChoice } from "./RowChoice.js";

/** How `text` is read, with the means to change that before `onTake(table)`. */
export const Preview = ({ text, onTake }) => {
  const { t, language } = useLanguage();
  const [chosen, setChosen] = useState({});
  const read = useCallback(
    (choices) => readTableText(text, { language, ...choices }),
    [text, language],
  );
  const { answer: table, settled, isPending } = useAnswer(chosen, read);
  const { error, outline, part } = table;
  const choose = (answer) => setChosen((now) => ({ ...now, ...answer }));

  return (
    <>
      {error === "ambiguous" ? (
        <Question {...table} onAnswer={choose} />
      ) : (
        <Notice kind={error && "error"}>
          {error
            ? t(`statistics.problems.${error}`, { line: table.line })
            : describeTable(table, t)}
        </Notice>
      )}
      {part && (
        <Button command="statistics.takePart" onPress={() => choose(part)} />
      )}
      {outline && (
        <>
          <ColumnChoice
            table={table}
            read={settled.columns}
            chosen={chosen.columns}
            onChoose={(columns) => choose({ columns })}
          />
          <RowChoice outline={outline} chosen={chosen} onChoose={choose} />
          <Button
            primary
            command="statistics.takeTable"
            disabled={Boolean(error) || isPending}
            onPress={() => onTake(table)}
          />
        </>
      )}
      {!error && <Report table={table} />}
    </>
  );
};
