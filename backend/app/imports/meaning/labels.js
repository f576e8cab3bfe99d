/** What the words on a row say that it is: a total, a tax, a mark-up, or the heading of a summary. */
import { any, CHAPTER, COMPONENT, CURRENCY_WORDS, GROSS, NET, only, starts, TAX } from './words.js';

const SUBTOTAL = 'sub ?totals?|sous totals?|s total|zwischensumme|titelsumme|teilsumme|suma parcial';
const TOTAL = `${SUBTOTAL}|totals?|totale|totales|totaux|sum|suma|somme|rulaj|gesamt|insgesamt|(?:gesamt|netto|brutto|angebots|auftrags|end|lv)?summe|(?:gesamt|netto|brutto|rechnungs|end)betrag|gesamtpreis`;
const FILLER =
  'grand|general|generale|generala|overall|final|estimated?|contract|tender|quote|bid|project|job|works?|price|amount|value|costs?|budget|due|of|for|the|all|valoare|oferta|lucrari|lucrare|cheltuieli|directe|de plata|importe|presupuesto|obra|ejecucion|material|de|del|la|du|des|montant|prix|travaux|devis|marche|offre|lv|angebot|\\d+ %|%';

const CARRIED = any(
  '(?:carried|brought) (?:forward|fwd|over|down|to)|[bc] ?fw?d?|to (?:collection|summary)|page total|total (?:page|pagina|this page)|ubertrag|seitensumme|a reporter|reportat|suma y sigue|suma anterior',
);
const PAGE = only(
  '(?:total )?(?:from )?(?:page|pagina|pag|seite|hoja)(?: no| nr)?(?: [a-z]{0,2}\\d+[a-z]?)+',
);
const TAX_ROW = only(
  `(?:(?:add|plus|zzgl|zuzuglich|total|montant|valoare|importe|cuota|gesetzl\\w*|dont|\\d+|%) )*(?:${TAX})(?: (?:\\d+|%|at|a|au|al|de|la|on|von|aus|sur|taux|standard|reduced|rate|amount|total|${TAX}))*`,
);
const STATED = only(
  'contract (?:sum|price|value)|tender (?:sum|price)|base imponible|net a payer|presupuesto (?:total |general )?(?:de |base de )?(?:ejecucion (?:material|por contrata)|licitacion|contrata)(?: pem| pec)?|pem|pec',
  `(?:montant |valoare |importe |amount )?(?:${NET}|${GROSS})(?: amount)?`,
);
const [HAS_TOTAL, IS_SUBTOTAL, IS_NET, IS_GROSS] = [TOTAL, SUBTOTAL, NET, GROSS].map((words) => any(words));
const AT_AN_END = new RegExp(`^(?:\\w{0,2}\\d\\w* )?(?:${TOTAL})(?: |$)| (?:${TOTAL})$`);
const PLAIN_WORDS = new RegExp(`(?<=^| )(?:${GROSS}|${NET}|${TOTAL}|${FILLER})(?= |$)`, 'g');
const OF_A_PART = only(
  `(?:${CHAPTER}|partida|pos)(?: .*)?|(?:\\w{0,2}\\d\\w*|[a-z]|[ivx]+)(?: \\d+)*|${COMPONENT}`,
);

/**
 * Gives nothing for an ordinary row, or `{ kind }`: tax, carried, total, or maybeTotal for words such as "Total station
 * hire". A total has `of`, the rest of its words, which for the whole sheet's is empty, and `isNet` or `isGross`.
 */
export function labelOf(written) {
  const words = written.replace(CURRENCY_WORDS, '').trim();
  if (TAX_ROW.test(words)) return { kind: 'tax' };
  if (CARRIED.test(words) || PAGE.test(words)) return { kind: 'carried' };
  // In French it is a sum carried over.
  if (words === 'report') return { kind: 'maybeTotal', of: words };
  const basis = { isNet: IS_NET.test(words), isGross: IS_GROSS.test(words) && !IS_NET.test(words) };
  if (STATED.test(words)) return { kind: 'total', of: '', ...basis };
  if (!HAS_TOTAL.test(words) || /\b(lump|provisional|pc|prime cost) sums?\b/.test(words)) return undefined;

  const of = words.replace(PLAIN_WORDS, '').replace(/ +/g, ' ').trim();
  const isSubtotal = IS_SUBTOTAL.test(words);
  const isSure = !of || OF_A_PART.test(of) || isSubtotal || /^(total for|summe) /.test(words);
  if (isSure) return { kind: 'total', of, isSubtotal, ...basis };
  return AT_AN_END.test(words) ? { kind: 'maybeTotal', of, ...basis } : undefined;
}

/** A name as a total's `of` gives it. */
export const withoutPlainWords = (words) => words.replace(PLAIN_WORDS, '').replace(/ +/g, ' ').trim();

export const SUMMARY = only(
  '(?:(?:general|main|grand|final|bill|tender) )?(?:summary|collection|recap)(?: (?:page|of .*))?',
  '(?:zusammenstellung|zusammenfassung|titelzusammenstellung|recapitulatif|recapitulation|recapitulatie|centralizator|resumen)(?: .*)?',
);

export const MARK_UP = any(
  '%|overheads?|profit|oh ?p|mark ?up|contingency|contingencies|discount|retention|fee|indirecte|beneficiu|neprevazute|reducere|gastos generales|administracion|utilidad|beneficio|imprevistos|descuento|baja|frais generaux|aleas|remise|rabais|prorata|nachlass|rabatt|skonto|zuschlag|wagnis',
);

export const PAYMENT_TERMS = starts(
  'deposit|advance|(?:balance|amount) due|less|avans|anticipo|acompte|reste|anzahlung|abschlag\\w*',
);

export const OPTIONAL = any(
  'option|optional|optionala|alternate|alternative|alternativa?|alternativpos\\w*|eventualpos\\w*|bedarfspos\\w*|wahlpos\\w*|opcional|opcion|variante|pse',
);

export const IS_COMPONENT = only(COMPONENT);

export const OF_WHICH = starts('of which|din care|de los cuales|dont|davon');

export const NAMES_CHAPTER = new RegExp(
  `^(${CHAPTER})(?: (?:no|nr|n))? (?:\\w{0,2}\\d\\w*|[ivx]+|[a-z])(?: |$)`,
);

export const IS_CHAPTER = only(CHAPTER);

export const BALANCE = starts(
  '(?:opening|closing|beginning|ending|previous) balance|balance|net movement|sold(?: initial| final| precedent)?$|saldo\\w*|solde|a nouveau|anfangsbestand|endbestand|eb wert',
);
