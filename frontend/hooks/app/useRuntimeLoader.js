import { useEffect, useState } from 'react';
import { loadRuntime } from '@/runtime/app/loadRuntime';

/**
 * Loads the runtime of `services` from storage.
 * @param {import('@/services/interfaces').Services} services
 * @returns {{ runtime?: import('@/runtime/app/loadRuntime').Runtime, error?: Error, retryLoad: () => void }}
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

  return { ...result, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
