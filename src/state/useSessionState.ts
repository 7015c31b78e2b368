import { useCallback, useEffect, useRef, useState } from 'react';
import { toDatabaseError, type DatabaseErrorKind } from '../database/DatabaseError';
import { closeSession, openSession, type Session } from './openSession';
import type { Services } from './Services';

type SessionState =
  { status: 'opening' } | { status: 'open'; session: Session } | { status: 'failed'; errorKind: DatabaseErrorKind };

/** Unmounts the screens, closes the database, awaits runWhileClosed, and opens the database again. */
export type RestartSession = (runWhileClosed?: () => Promise<void>) => void;

/** Keeps one session open while the caller is mounted. */
export function useSessionState(services: Services): { state: SessionState; restartSession: RestartSession } {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const [request, setRequest] = useState<{ runWhileClosed?: () => Promise<void> }>({});
  const previousClose = useRef(Promise.resolve());

  useEffect(() => {
    const opening = previousClose.current.then(request.runWhileClosed).then(() => openSession(services));
    opening.then(
      (session) => setState({ status: 'open', session }),
      (error: unknown) => setState({ status: 'failed', errorKind: toDatabaseError(error).kind }),
    );
    return () => {
      // A session that failed to open has been reported and has nothing to close.
      previousClose.current = opening.then(closeSession, () => undefined);
    };
  }, [services, request]);

  const restartSession = useCallback<RestartSession>((runWhileClosed) => {
    setState({ status: 'opening' });
    setRequest({ runWhileClosed });
  }, []);

  return { state, restartSession };
}
