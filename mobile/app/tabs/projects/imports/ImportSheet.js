/** The import's sheet, whose code is fetched when it is first opened. */
import { lazy, Suspense } from 'react';

const ImportForm = lazy(() => import('./ImportForm').then((loaded) => ({ default: loaded.ImportForm })));

export const ImportSheet = (props) => (
  <Suspense>
    <ImportForm {...props} />
  </Suspense>
);
