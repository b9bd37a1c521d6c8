import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useState } from "react";

/** The router keeps hidden screens mounted, where their shortcuts would still work. */
export const WhileShown = ({ children }) => {
  const navigation = useNavigation();
  const [isShown, setShown] = useState(navigation.isFocused);

  useFocusEffect(
    useCallback(() => {
      setShown(true);
      return () => setShown(false);
    }, []),
  );

  return isShown ? children : null;
};
