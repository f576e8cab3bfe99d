/** An Ionicons glyph. It is decoration: the control around it carries the label. */
import { palette } from '@/constants/palette';
import { iconSize } from '@/constants/sizes';
import { Ionicons } from './glyphs';

export const Icon = ({ name, size = 'normal', tone = 'ink' }) => (
  <Ionicons name={name} size={iconSize[size]} color={palette[tone]} aria-hidden />
);
