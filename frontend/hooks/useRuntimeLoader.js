import { useEffect, useState } from 'react';
import { loadRuntime } from '@/runtime/loadRuntime';

/**
 * Loads the runtime of `services` from storage.
 * @param {import('@/services/interfaces').Services} services
 * @returns {{ runtime?: import('@/runtime/loadRuntime').Runtime, error?: Error, retry: () => void }}
 */
export function useRuntimeLoader(services) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    loadRuntime(services).then(
      (runtime) => setResult({ runtime }),
      (error) => setResult({ error }),
    );
  }, [services, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
