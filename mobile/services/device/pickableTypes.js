/** The kinds of file that the file picker offers. Some systems have other names for XML and HEIC. */
import { FILE_TYPES } from '#rules';

export const PICKABLE_TYPES = [...FILE_TYPES, 'text/xml', 'image/heif'];
