/** The office's screens by name. A phone has them in its one bundle. */
import memoize from 'lodash/memoize.js';
import { createElement } from 'react';
import * as screens from './screens';

export const officeScreen = memoize((name) => {
  return function OfficeScreen(props) {
    return createElement(Reflect.get(screens, name), props);
  };
});

export function OfficeAhead() {
  return null;
}
