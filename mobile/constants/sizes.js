/** Spacing, corners and touch targets. */
import { palette } from './palette';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 8, card: 16, field: 20, sheet: 20, panel: 30, pill: 999 };

/** `glove` is for the report form, which is filled in on site. */
export const target = { normal: 48, glove: 56 };
export const iconSize = { small: 16, normal: 22, large: 32 };

export const width = { tablet: 720, form: 560, page: 1200 };
export const TAB_BAR_HEIGHT = 70;
export const BAR_HEIGHT = 10;

/** Room under a list, so that its last row clears the add button. */
export const ADD_BUTTON_CLEARANCE = target.glove + space.xl + space.lg;

export const lifted = { boxShadow: `0 4px 12px ${palette.shadow}` };
