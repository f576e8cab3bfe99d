/** Comparing a cell's text with the words that estimating and accounting programs write. */
import { searchKey } from '#rules';

const LONGEST_LABEL = 250;

/** Plain lower-case words: "P.U. (€ H.T.)" gives "pu ht". */
export const wordsOf = (text) =>
  searchKey(text.slice(0, LONGEST_LABEL))
    .replace(/\.(?=[a-z]{2})/g, ' ')
    .replaceAll('.', '')
    .replaceAll('#', ' no ')
    .replaceAll('%', ' % ')
    .replace(/[^a-z0-9%]+/g, ' ')
    .trim();

/** Patterns for words that are, hold, or begin with one of these alternatives. */
export const only = (...choices) => new RegExp(`^(?:${choices.join('|')})$`);
export const any = (...choices) => new RegExp(`(?:^| )(?:${choices.join('|')})(?: |$)`);
export const starts = (...choices) => new RegExp(`^(?:${choices.join('|')})(?: |$)`);

export const TAX =
  'vat|tva|iva|igic|mwst|ust|mehrwertsteuer|umsatzsteuer|vorsteuer|gst|hst|pst|qst|tps|tvq|(?:sales )?tax(?:es)?|impuestos?';
export const NET = `net|nett|netto\\w*|neto|neta|ht|htva|hors taxes?|(?:ex|excl?|excluding|exclusive of|before|without|fara|exclusiv|sin|hors|avant|ohne|exkl) (?:${TAX})|(?:${TAX}) (?:excluido|no incluido|exclusive)|pre ?tax`;
export const GROSS = `gross|brut|bruto|brutto\\w*|ttc|tvac|(?:inc|incl|including|inclusive of|with|cu|inclusiv|con|avec|mit|inkl) (?:\\d+ % )?(?:${TAX})|(?:${TAX}) (?:incluido|inclus|inclusa|incluses?|included|inclusive|comprises?)`;
export const CHAPTER =
  'chapter|section|division|div|bill|part|phase|stage|element|trade|cap|capitol(?:ul)?|subcapitol|obiect(?:ul)?|deviz|etapa|faza|capitulo|subcapitulo|fase|chapitre|lot|tranche|titel|titre|kapitel|abschnitt|bauabschnitt|gewerk|los|bereich';
/** What a price is made of. */
export const COMPONENT =
  'materials?|materiale|materiales|materiaux|fournitures?|labou?r|manopera|mano de obra|main d oeuvre|pose|lohn|plant|equipment|utilaje?|maquinaria|gerate?|transport|subcontract(?:or)?s?|sonstiges';
export const CURRENCY_WORDS = /(?:^| )(?:(?:in|en) )?(?:eur|euros?|lei|ron|usd|gbp|cad|aud|chf)(?= |$)/g;
