/** The closed lists of values that records use. */

export const CURRENCIES = ['USD', 'EUR', 'GBP', 'RON', 'CAD', 'AUD'];
export const LANGUAGES = ['en', 'ro', 'es', 'fr', 'de'];

export const ROLES = ['owner', 'manager', 'field'];
/** A company has one owner, so that role is never handed out. */
export const INVITABLE_ROLES = ['manager', 'field'];

export const PROJECT_STATUSES = ['active', 'completed', 'archived'];
export const STAGE_STATUSES = ['open', 'finalized'];
export const COMMITMENT_STATUSES = ['open', 'closed'];
export const CHANGE_STATUSES = ['pending', 'approved', 'rejected'];
export const INVOICE_KINDS = ['work', 'deposit', 'release', 'credit'];
export const INVOICE_STATUSES = ['draft', 'sent', 'paid'];

export const EXPENSE_CATEGORIES = ['material', 'labour', 'supplier_invoice', 'other'];
/** In the cost list a timesheet counts as labour, and a report's cost line as site. */
export const COST_CATEGORIES = [...EXPENSE_CATEGORIES, 'site'];
export const COST_KINDS = ['expense', 'timesheet', 'cost_line'];

/** The uploads that the server and every browser can draw. HEIC is not one, so it is kept like a document. */
export const THUMBNAIL_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** What an upload may be, judged by its content. */
export const FILE_TYPES = [...THUMBNAIL_TYPES, 'image/heic', 'application/pdf', 'application/xml'];
export const hasThumbnail = (contentType) => THUMBNAIL_TYPES.includes(contentType);

/** Invite codes leave out characters that are taken for others: 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, U and V. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

/** What the report form offers. Other programs may send any text. */
export const WEATHER_KINDS = ['sun', 'cloud', 'rain', 'wind', 'snow', 'storm'];
