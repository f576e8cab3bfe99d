/** Holds a List and its sheets, so that one that is `beside` stands to the right of the table, under its toolbar. */
import { createContext, use, useState } from 'react';
import { Stack } from './Layout';

const TableTop = createContext([0]);

/** `[top, setTop]`: how far down the table begins. Outside a Split there is no `setTop`. */
export const useTableTop = () => use(TableTop);

export function Split({ children }) {
  return (
    <TableTop value={useState(0)}>
      <Stack gap="none" grow>
        {children}
      </Stack>
    </TableTop>
  );
}
