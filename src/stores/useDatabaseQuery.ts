import { useEffect, useState } from 'react';

import { useDatabase } from './StoresContext';
import { getFailureReason, type StorageErrorReason } from '../domain/repository';

/** Both members are null until the query settles, and while no database is open. */
export interface QueryResult<Value> {
  value: Value | null;
  failureReason: StorageErrorReason | null;
}

const NO_RESULT = { value: null, failureReason: null };

/** Calls `runQuery` on mount, and again when it changes or the database is reopened. */
export function useDatabaseQuery<Value>(runQuery: () => Promise<Value>): QueryResult<Value> {
  const repository = useDatabase((state) => state.repository);
  const [result, setResult] = useState<QueryResult<Value>>(NO_RESULT);

  useEffect(() => {
    if (!repository) return;
    // The repository answers in call order, so an earlier result cannot replace a later one.
    runQuery().then(
      (value) => setResult({ value, failureReason: null }),
      (error: unknown) => setResult({ value: null, failureReason: getFailureReason(error) }),
    );
  }, [repository, runQuery]);

  return repository ? result : NO_RESULT;
}
