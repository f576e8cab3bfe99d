/**
 * What a column's heading says that it holds, in the five languages. The first rule that fits decides, and of two
 * columns with one role the higher rank is taken. A role of null is a column that is known and not wanted.
 */
import { any, CHAPTER, COMPONENT, CURRENCY_WORDS, GROSS, NET, only, starts, TAX, wordsOf } from './words.js';

const LONGEST_HEADING = 90;

const DESCRIPTION =
  'descriptions?|descriere(?:a)?|denumire(?:a)?|descripcion|concepto|resumen|designations?|libelles?|intitule|beschreibung|bezeichnung|kurztext|leistungsbeschreibung|particulars';
const AMOUNT =
  'amounts?|amt|total|totals|totale|value|sum|extension|extended|ext|valoare(?:a)?|suma|importe|imppres|valor|monto|montant|valeur|somme|gp|gb|g preis|gesamt\\w*|\\w*betrag|\\w*summe|wert|parcial|sub ?total';
const PRICE = 'price|pret(?:ul)?|precio|prix|preis';
const UNIT_PRICE = `rate|pu|p unit|puht|ep|e preis|einheitspreis|einzelpreis|prpres|tarif|unitar|unitario|unitaire|unit (?:${PRICE}|cost)|(?:${PRICE}|cost|coste|valor) (?:per |je |pro |par |por )?(?:unit|u|um|ud|unidad|unite|einheit|me|each)`;
const QUANTITY =
  'qty|quantity|quantities|quant|cantitate(?:a)?|cant|cantidad|canpres|medicion|quantites?|qtes?|menge|anzahl';
const BALANCE = 'balance|remaining|outstanding|ramas|rest|restant|reste|pendiente|saldo|sold|solde|offen';
const DATE = 'date|dated|day|data|fecha|\\w*datum|\\w*tag';
const DONE =
  'done|complete|completed|completion|progress|realizat|executat|progres|stadiu|ejecutado|ejecucion|avance|realizado|completado|avancement|realise|acheve|fertig\\w*|erledigt|\\w*fortschritt|leistungsstand';

const both = (...patterns) => ({ test: (words) => patterns.every((pattern) => pattern.test(words)) });

const STAGE_RULES = [
  [only('p|pence'), 'pence', 1],
  [
    only(
      'units?|uom|u ?m|u|un|ud|uds|und|unid|unidad(?: de medida)?|unitate(?:a)?(?: de masura)?|unites?|einheit|einh|me|eh',
    ),
    'unit',
    1,
  ],
  [
    only(
      'no|n|nr|nr ?crt|num|ref|reference|(?:cost )?code|cod|codigo|simbol|pos|pos nr|oz|ordnungszahl|(?:item|line|s|sl) no|wbs|art|n (?:de )?prix',
    ),
    'code',
    1,
  ],
  [only(`(?:${CHAPTER}|category|categorie|categoria)(?: name)?`), 'chapter', 1],
  [any(DESCRIPTION), 'name', 3],
  [
    both(any('%', 'percent', 'pct', 'procent', 'porcentaje', 'grad', 'grado', 'taux'), any(DONE, 'g c')),
    'progress',
    2,
  ],
  [only(DONE, 'stadiu fizic', 'progreso'), 'progress', 1],
  [
    any(
      '%',
      BALANCE,
      DONE,
      DATE.replace('date|', '(?<!to )(?<!a )date|'),
      'retainage|retention|variance|difference|margin|marja|marge|margen|profit|previous|this period|stored|hours|ore|horas|heures|stunden',
    ),
    null,
  ],
  [
    any('billed|invoiced|claimed|facturat|facturado|certificado|factures?|abgerechnet|fakturiert|berechnet'),
    'billed',
    1,
  ],
  [
    any(
      'spent|spend|^actuals?|costs? to date|cheltuit|cheltuieli|gastado|gastos?|coste real|depenses?|ausgegeben|ausgaben|ist ?kosten',
    ),
    'spent',
    1,
  ],
  [both(any(UNIT_PRICE), any(COMPONENT, GROSS)), null],
  [both(any(TAX), any('rate|taux|tipo|cota|satz')), null],
  [any(UNIT_PRICE), 'rate', 2],
  [any(QUANTITY), 'quantity', 1],
  [
    any(
      'budget|budgeted|buget|presupuesto|(?:estimated|planned|target) cost|cost estimat|coste (?:previsto|estimado)|cout prevu|debourse|plankosten|soll ?kosten',
    ),
    'budget',
    2,
  ],
  [both(any(COMPONENT), any(AMOUNT)), 'part', 2],
  [only(COMPONENT), 'part', 1],
  [any(GROSS), 'gross', 1],
  [both(any(NET), any(PRICE), { test: (words) => !any(AMOUNT).test(words) }), 'price', 2],
  [any(NET), 'value', 4],
  [any(TAX), 'tax', 1],
  [
    any(
      'contract(?! no| nr| number)|contractat|contrato|contratado|marche|auftrags(?:wert|summe)|vertrags(?:wert|summe)|scheduled value|sell|selling|vente|venta',
    ),
    'value',
    3,
  ],
  [any('costs?|coste|costo|cout|kosten'), 'cost', 1],
  [any(AMOUNT), 'value', 2],
  [any(PRICE, 'quote|quoted|estimate'), 'price', 1],
  [only('nat|type|tipo|typ'), 'nature', 1],
  [
    starts(
      'name|nume|nombre|nom|task|activity|works?|scope|lucrare|lucrari|capitol(?:ul)? de lucrari|activitate|trabajos?|actividad|ouvrages?|travaux|prestations?|leistung|text|langtext|details?|stages|milestone',
    ),
    'name',
    2,
  ],
  [only('items?|line item|articol|partida|poste|article|position'), 'name', 1],
];

const NUMBER = 'no|n|nr|num|number|numar|numero|ref|nummer';
const INVOICE = 'invoice|inv|bill|document|doc|factura|facturii|facture|piece|rechnungs?|re|beleg';

const COST_RULES = [
  [
    both(
      any(DATE),
      any(
        'due|scadenta|scadentei|vencimiento|echeance|falligkeits\\w*|paid|payment|platii|pago|paiement|zahlungs\\w*|valor|valeur',
      ),
    ),
    'date',
    1,
  ],
  [any('rechnungsdatum|belegdatum'), 'date', 3],
  [both(any(DATE), any(INVOICE)), 'date', 3],
  [any(DATE), 'date', 2],
  [starts('umsatz(?! ?steuer)'), 'amount', 2],
  [only('soll haben(?: kennzeichen| kz)?|s h|d c|d h|dr cr|debit credit|sens'), 'side', 1],
  [
    any(
      '%',
      'billable',
      BALANCE,
      UNIT_PRICE,
      QUANTITY,
      'hours|ore|horas|heures|stunden|stundensatz|hora|taux|cota|code|cod|id|irpf|retencion',
    ),
    null,
  ],
  [any(NET, 'base(?: imponible)?|baza(?: de impozitare| impozabila)?|sub ?total'), 'amount', 4],
  [any(GROSS), 'gross', 2],
  [any(TAX, 'steuer(?:betrag)?'), 'tax', 1],
  [any('debit|debe|cargo|soll|paid out|money out|withdrawals?|spent'), 'debit', 1],
  [any('credit|refunds?|haber|abono|haben|paid in|money in|deposits?|received'), 'credit', 1],
  [any('total|totale|gesamt\\w*'), 'gross', 1],
  [both(any(AMOUNT), any('paid|due|achitata|pagado|paye')), 'amount', 1],
  [any(AMOUNT, '(?:costs?|coste|costo|cout|kosten)$'), 'amount', 2],
  [any(PRICE), 'price', 1],
  [only('status|stare|estado|statut|etat'), 'status', 1],
  [both(any(INVOICE), any(NUMBER)), 'invoiceNo', 3],
  [only('rechnungsnummer|rechnungsnr|belegnummer|belegnr|belegfeld 1'), 'invoiceNo', 3],
  [only(INVOICE, 'reference|referencia|referenz'), 'invoiceNo', 2],
  [only('num|number|numar|numero|nummer|ref'), 'invoiceNo', 1],
  [
    any('supplier|vendor|payee|merchant|furnizor|proveedor|acreedor|fournisseur|lieferant|kreditor'),
    'supplier',
    2,
  ],
  [
    only('name|contact|company|paid to|partener|tert|nombre|razon social|tiers|nom|firma|empfanger'),
    'supplier',
    1,
  ],
  [
    any(DESCRIPTION, 'memo|details?|narrative|explicatii|explicatie|buchungstext|verwendungszweck'),
    'description',
    2,
  ],
  [only('notes?|item|text|observatii|notas|objet'), 'description', 1],
  [only('category|cost type|categorie|categoria|kategorie|kostenart'), 'category', 2],
  [only('account(?: name)?|cont|cuenta|compte|konto'), 'category', 1],
  [only(`(?:${CHAPTER})(?: name)?`), 'stage', 1],
  [only('(?:transaction |document )?type|source|tip(?: document)?|tipo|art|belegart|typ'), 'type', 1],
  [only('currency|moneda|valuta|divisa|devise|wahrung|wkz(?: umsatz)?'), 'currency', 1],
  [only('project|job|site|proiect|santier|proyecto|obra|projet|chantier|projekt|baustelle'), 'project', 1],
];

const RULES = { stages: STAGE_RULES, costs: COST_RULES };
const MONEY_ROLE = { stages: 'value', costs: 'amount' };

/** `{ role, rank }`, or nothing for a heading that is not known. */
export function roleOf(heading, kind) {
  if (typeof heading !== 'string' || heading.length > LONGEST_HEADING) return undefined;
  const written = wordsOf(heading);
  const words = written.replace(CURRENCY_WORDS, '').trim();
  if (!words) return written || /\p{Sc}/u.test(heading) ? { role: MONEY_ROLE[kind], rank: 1 } : undefined;
  const ruleFor = (text) => RULES[kind].find(([pattern]) => pattern.test(text));
  // Programs run words together: contractValue.
  const [, role, rank] =
    ruleFor(words) ?? ruleFor(wordsOf(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))) ?? [];
  return role === undefined ? undefined : { role, rank };
}
