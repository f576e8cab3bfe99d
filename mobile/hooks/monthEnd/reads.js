/** Reads of month end. */
import { keepPreviousData } from '@tanstack/react-query';
import { useRead } from '../reads';

export const useMonthEndFigures = (month) =>
  useRead('/month-end', { month }, { transient: true, placeholderData: keepPreviousData });

export const workbookPathOf = (query) => `/month-end.xlsx?${new URLSearchParams(query)}`;
