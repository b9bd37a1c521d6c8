// What React Native 0.81 does natively and its own Jest stand-ins leave out.
import { Component, createElement } from "react";

/**
 * iOS's input (RCTTextInputComponentView.mm): autoFocus selects nothing, and a
 * selection made from JavaScript sends no event. `selection` is the native one.
 */
export class PhoneTextInput extends Component {
  static State = {
    currentlyFocusedInput: () => PhoneTextInput.focused ?? null,
  };

  selection = {
    start: this.props.value?.length ?? 0,
    end: this.props.value?.length ?? 0,
  };

  componentDidMount() {
    // The event crosses from the native side after the commit.
    if (this.props.autoFocus) queueMicrotask(() => this.takeFocus());
  }

  componentWillUnmount() {
    this.isGone = true;
    if (this.isFocused()) PhoneTextInput.focused = null;
  }

  takeFocus() {
    if (this.isGone || this.isFocused()) return;
    PhoneTextInput.focused = this;
    const { act } = require("@testing-library/react-native");
    act(() => void this.props.onFocus?.({ nativeEvent: {} }));
  }

  focus() {
    queueMicrotask(() => this.takeFocus());
  }

  blur() {
    if (this.isFocused()) PhoneTextInput.focused = null;
  }

  isFocused() {
    return PhoneTextInput.focused === this;
  }

  setSelection(start, end) {
    this.selection = { start, end };
  }

  render() {
    return createElement("TextInput", this.props);
  }
}

/** Whether a View keeps its children in the native tree (ViewShadowNode.cpp). */
export const survivesFlattening = ({ props }) =>
  props.collapsable === false || Boolean(props.accessible || props.nativeID);
