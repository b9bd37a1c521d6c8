import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

// React Native's mock of TextInput lacks this method of the real one.
export const setSelection = jest.fn();
TextInput.prototype.setSelection = setSelection;

export const pressKeys = (...names) =>
  names.forEach((name) =>
    fireEvent.press(screen.getByRole("button", { name })),
  );
