/** The import's sheet, whose code is fetched when it is first opened. */
import { lazy, Suspense, useDeferredValue } from 'react';

const ImportForm = lazy(() => import('./ImportForm').then((loaded) => ({ default: loaded.ImportForm })));

export function ImportSheet(props) {
  // A deferred render waits without a fallback, which React would keep up for 300 ms however soon the code came.
  const isWanted = useDeferredValue(true, false);
  return <Suspense>{isWanted && <ImportForm {...props} />}</Suspense>;
}
