/** Spacing, corners and touch targets. */
import { Platform } from 'react-native';
import { palette } from './palette';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 8, card: 16, field: 20, sheet: 20, panel: 30, pill: 999 };

/** `glove` is for the report form, which is filled in on site. */
export const target = { normal: 48, glove: 56 };
export const iconSize = { small: 16, normal: 22, large: 32 };

export const width = {
  tablet: 720,
  desk: 1000,
  form: 560,
  page: 1200,
  sideBar: 232,
  record: 400,
  search: 220,
};
export const TAB_BAR_HEIGHT = 70;
export const BAR_HEIGHT = 10;

const isTouched = Platform.OS !== 'web' || globalThis.matchMedia('(pointer: coarse)').matches;

/** A table's row: low for a mouse, and a whole touch target on a tablet. */
export const ROW_HEIGHT = isTouched ? target.normal : 32;

export const lifted = { boxShadow: `0 4px 12px ${palette.shadow}` };
