import { useCallback, useState } from 'react';

interface Action {
  errorMessage: string | null;
  runAction(action: () => Promise<unknown>): void;
}

/** Runs asynchronous panel actions and keeps the message of the latest failure. */
export function useAction(): Action {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runAction = useCallback((action: () => Promise<unknown>) => {
    action().then(
      () => setErrorMessage(null),
      (error: Error) => setErrorMessage(error.message),
    );
  }, []);
  return { errorMessage, runAction };
}
