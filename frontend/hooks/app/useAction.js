import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

/**
 * Wraps an asynchronous user action. `run` ignores a call while one is in progress, so a double
 * tap acts once; it never throws, and a failure appears in `error`.
 * @template Input, Result
 * @param {(input: Input) => Promise<Result>} action
 * @param {{ onSuccess?: (result: Result) => void }} [options] `onSuccess` is skipped after unmount.
 * @returns {{ run: (input?: Input) => void, isPending: boolean, error: Error | null, result: Result | undefined, reset: () => void }}
 */
export function useAction(action, { onSuccess } = {}) {
  const isRunningRef = useRef(false);
  // react-query reports `isPending` in a later task. RefreshControl hides its spinner unless
  // `refreshing` is true in the render that follows `onRefresh`.
  const [isStarted, setIsStarted] = useState(false);
  const { mutate, isPending, error, data, reset } = useMutation({
    mutationFn: action,
    onSettled: () => {
      isRunningRef.current = false;
      setIsStarted(false);
    },
  });

  function run(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsStarted(true);
    mutate(input, { onSuccess });
  }

  return { run, isPending: isStarted || isPending, error, result: data, reset };
}
