import { TextField } from "../../components/controls/index.js";
import { CODE_LENGTH } from "../../state/assessment/lifecycle.js";

export const CodeField = (props) => (
  <TextField
    secureTextEntry
    inputMode="numeric"
    // Keeps the pupil's password manager from offering to remember it.
    autoComplete="one-time-code"
    maxLength={CODE_LENGTH}
    {...props}
  />
);
