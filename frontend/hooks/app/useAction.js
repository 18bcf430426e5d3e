import { useEffect, useRef, useState } from 'react';

const IDLE_STATE = { isPending: false, error: null, result: undefined };

/**
 * Wraps an asynchronous user action. `run` ignores a call while one is in progress, so a double
 * tap acts once; it never throws, and a failure appears in `error`. Unlike `useMutation`, it
 * needs no session, keeps no input such as a key in a cache, and reports `isPending` in the next
 * render, which RefreshControl needs to keep its spinner.
 * @template Input, Result
 * @param {(input: Input) => Promise<Result>} action
 * @param {{ onSuccess?: (result: Result) => void }} [options] `onSuccess` is skipped after unmount.
 * @returns {{ run: (input?: Input) => void, isPending: boolean, error: Error | null, result: Result | undefined, reset: () => void }}
 */
export function useAction(action, { onSuccess } = {}) {
  const [state, setState] = useState(IDLE_STATE);
  const isRunningRef = useRef(false);
  const onSuccessRef = useRef(onSuccess);
  useEffect(() => {
    onSuccessRef.current = onSuccess;
    return () => void (onSuccessRef.current = undefined);
  }, [onSuccess]);

  async function run(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ ...IDLE_STATE, isPending: true });
    const outcome = await new Promise((resolve) => resolve(action(input))).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    isRunningRef.current = false;
    setState({ ...IDLE_STATE, ...outcome });
    if (!outcome.error) onSuccessRef.current?.(outcome.result);
  }

  return { ...state, run: (input) => void run(input), reset: () => setState(IDLE_STATE) };
}
