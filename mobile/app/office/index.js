/** The office's screens by name. A phone has them in its one bundle. */
import { createElement } from 'react';
import * as screens from './screens';

export function officeScreen(name) {
  return function OfficeScreen(props) {
    return createElement(Reflect.get(screens, name), props);
  };
}

export function OfficeAhead() {
  return null;
}
