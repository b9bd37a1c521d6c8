import { Component, useEffect } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { useDrafts } from "../../state/drafts.js";
import { Button, Notice } from "../controls/index.js";
import { Column } from "./Page.js";

/** Keeps a failure inside its tool. Other work gets a fresh try. */
export class ToolBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Failure
        onRetry={() => this.setState({ hasFailed: false })}
        onStartAfresh={this.props.onStartAfresh}
      />
    );
  }
}

const Failure = ({ onRetry, onStartAfresh }) => {
  const { t } = useLanguage();
  useEffect(() => useDrafts.subscribe(onRetry), [onRetry]);

  return (
    <Column>
      <Notice kind="error">{t("frame.toolFailed")}</Notice>
      <Button primary command="frame.retry" onPress={onRetry} />
      <Button command="frame.startAfresh" onPress={onStartAfresh} />
    </Column>
  );
};
