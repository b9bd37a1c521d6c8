import { useState } from "react";
import { Button } from "../../../components/controls/index.js";

const FIRST_SHOWN = 10;

export const LongList = ({ entries, draw }) => {
  const [count, setCount] = useState(FIRST_SHOWN);
  return (
    <>
      {entries.slice(0, count).map(draw)}
      {count < entries.length && (
        <Button
          command="statistics.showMore"
          onPress={() => setCount(count * 3)}
        />
      )}
    </>
  );
};
