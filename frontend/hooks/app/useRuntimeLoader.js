import { useEffect, useState } from 'react';
import { createRuntimeLoader } from '@/runtime/app/loadRuntime';

/**
 * Loads the runtime of `services` from storage.
 * @param {import('@/services/interfaces').Services} services
 * @param {ReturnType<typeof createRuntimeLoader>} [sharedLoader]
 * @returns {{ runtime?: import('@/runtime/app/loadRuntime').Runtime, error?: Error, retryLoad: () => void }}
 */
export function useRuntimeLoader(services, sharedLoader) {
  const [loadRuntime] = useState(() => sharedLoader ?? createRuntimeLoader(services));
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    loadRuntime().then(
      (runtime) => setResult({ runtime }),
      (error) => setResult({ error }),
    );
  }, [loadRuntime, attemptCount]);

  return { ...result, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
