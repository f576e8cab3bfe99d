/** The scroll view of a page or a sheet. On `showFirstError` it goes to the highest of its red fields. */
import { createContext, use, useEffect, useImperativeHandle, useReducer, useRef, useState } from 'react';
import { space } from '@/constants/sizes';
import { onFirstErrorWanted } from '@/services/firstError';
import { Scroller } from './Scroller';

const RedFields = createContext(null);

/** The ref for a view that shows an error. Field has one already. */
export function useRedField(isRed) {
  const redFields = use(RedFields);
  const view = useRef(null);
  useEffect(() => {
    if (!isRed || !redFields) return undefined;
    redFields.add(view);
    return () => void redFields.delete(view);
  }, [isRed, redFields]);
  return view;
}

async function scrollToHighest(scroller, fields) {
  const topOf = ({ current }) =>
    new Promise((resolve) => current.measureLayout(scroller.getInnerViewRef(), (_left, top) => resolve(top)));
  const tops = await Promise.all([...fields].map(topOf));
  if (tops.length > 0) scroller.scrollTo({ y: Math.max(Math.min(...tops) - space.lg, 0) });
}

export function FormScroller({ ref, children, ...props }) {
  const scroller = useRef(null);
  const [redFields] = useState(() => new Set());
  // As state, the request is drawn together with the errors that it is about.
  const [requests, request] = useReducer((count) => count + 1, 0);
  useImperativeHandle(ref, () => scroller.current);
  useEffect(() => onFirstErrorWanted(request), []);

  useEffect(() => {
    if (requests === 0) return undefined;
    // In a sheet on iOS the errors come one render late.
    const frame = requestAnimationFrame(() => scrollToHighest(scroller.current, redFields));
    return () => cancelAnimationFrame(frame);
  }, [requests, redFields]);

  return (
    <Scroller ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <RedFields value={redFields}>{children}</RedFields>
    </Scroller>
  );
}
