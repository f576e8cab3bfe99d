/** The kinds of file that the file picker offers. Systems differ in what they call XML and HEIC. */
export const PICKABLE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'application/pdf',
  'application/xml',
  'text/xml',
];
