/** The dashboard is fetched with its long lists cut short. The rest of one is fetched when it is opened. */
import { createContext, use } from 'react';
import { RowsSheet } from '@/components/figures/RowsSheet';
import { ShortList } from '@/components/figures/ShortList';
import { ReadState } from '@/components/States';
import { useWholeDashboard } from '@/hooks/dashboard/reads';

/** The id of the project that the dashboard is narrowed to. */
export const ChosenProject = createContext(undefined);

/** `items` are the first of `total`, and `pick(dashboard)` gives all of them. Other props are the RowsSheet's. */
export function WholeListSheet({ items, total, pick, ...props }) {
  const isCut = items.length < total;
  const read = useWholeDashboard(use(ChosenProject), { enabled: isCut });
  return (
    <RowsSheet
      items={isCut && read.data ? pick(read.data) : items}
      footer={isCut && <ReadState read={read}>{() => null}</ReadState>}
      {...props}
    />
  );
}

export function CutList({ pick, ...props }) {
  const renderSheet = (sheet) => <WholeListSheet total={props.total} pick={pick} {...sheet} />;
  return <ShortList renderSheet={renderSheet} {...props} />;
}
