import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

export const setSelection = jest.spyOn(TextInput.prototype, "setSelection");

export const pressKeys = (...names) =>
  names.forEach((name) =>
    fireEvent.press(screen.getByRole("button", { name })),
  );
