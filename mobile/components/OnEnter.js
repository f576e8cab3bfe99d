/** What the Enter key does in a field. Each sheet gives its own, so a search above a form never saves that form. */
import { createContext } from 'react';

export const OnEnter = createContext(undefined);
