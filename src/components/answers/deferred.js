import { memo, useDeferredValue, useMemo } from "react";
import { Pending } from "../maths/Pending.js";

/**
 * `workOut(input)`, in a render after the key's own that the next key may cut
 * short. While `isPending`, the `answer` is that of the `settled` input.
 */
export const useAnswer = (input, workOut) => {
  const settled = useDeferredValue(input);
  const answer = useMemo(() => workOut?.(settled), [workOut, settled]);
  return { answer, settled, isPending: settled !== input };
};

/** `Component`, drawn after the key that changed its props and grey until then. */
export const deferred = (Component) => {
  const Settled = memo(Component);
  return memo(function Deferred(props) {
    const { settled, isPending } = useAnswer(props);
    return (
      <Pending isPending={isPending}>
        <Settled {...settled} />
      </Pending>
    );
  });
};
