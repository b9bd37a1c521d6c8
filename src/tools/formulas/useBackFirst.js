import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { useSteady } from "../../components/useSteady.js";

/** While its component shows, going back calls `onBack` and stays in the tool. */
export const useBackFirst = (onBack) => {
  const navigation = useNavigation();
  const back = useSteady(onBack);

  useEffect(() => {
    // iOS's swipe takes the screen away before it asks.
    navigation.setOptions({ gestureEnabled: false });
    const stopListening = navigation.addListener("beforeRemove", (event) => {
      event.preventDefault();
      back();
      // A browser's Back has changed the address already.
      if (event.data.action.type === "RESET") globalThis.history?.forward();
    });
    return () => {
      stopListening();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation, back]);
};
