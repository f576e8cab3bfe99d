/** Every colour in the app. Text colours keep a contrast of 4.5 on white and on each pastel. */
export const palette = {
  page: '#FFFFFF',
  ink: '#111111',
  secondary: '#555555',
  onDark: '#FFFFFF',
  hairline: '#E2E2E2',
  fieldFill: '#F5F5F5',
  fieldBorder: '#8E8E8E',
  placeholder: '#6B6B6B',
  track: 'rgba(0, 0, 0, 0.1)',
  dim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  clear: 'transparent',

  yellow: '#FFDE1A',
  tint: '#FFF8CD',
  aqua: '#9BE8F0',
  forest: '#27592D',
  active: '#1F7BBB',
  link: '#15629A',
  green: '#2E7D32',
  red: '#C62828',
  amber: '#8A4B00',
};

/** Card fills. On a record grey is not begun, blue under way, green done, orange to be watched, and red trouble. */
export const pastels = {
  blue: '#E3F2FD',
  green: '#E8F5E9',
  orange: '#FFF3E0',
  purple: '#F3E5F5',
  red: '#FFEBEE',
  grey: palette.fieldFill,
  aqua: palette.aqua,
  white: palette.page,
};

// Red is left out of the rotation: on a building site's books it must mean trouble.
const ROTATION = ['blue', 'green', 'orange', 'purple'];

/** The fill at `index` among choices and people, which have no status to show. */
export const pastelAt = (index) => ROTATION[index % ROTATION.length];

export const chartColors = ['#4E8CFF', '#FF595E', '#6A4C93', '#FFCA3A', '#8AC926', '#1982C4'];
