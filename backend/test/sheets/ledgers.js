/** Made-up lists of costs, in the layouts of accounting programs and banks. `costs` are each row's day and amount. */
export const LEDGERS = {
  'an account’s transactions, with debits, credits and a running balance': {
    locale: 'en-AU',
    sheet: `
    Account Transactions
    For the period 1 March 2026 to 31 March 2026
    Date|Source|Description|Reference|Debit|Credit|Running Balance
    Materials
    Opening Balance||||1,000.00|0.00|1,000.00
    2 Mar 2026|Payable Invoice|Timber|INV-1|400.00|0.00|1,400.00
    9 Mar 2026|Payable Credit Note|Timber|CN-1|0.00|50.00|1,350.00
    Total Materials||||400.00|50.00|1,350.00
    Closing Balance||||1,350.00|0.00|1,350.00
    Total||||400.00|50.00`,
    costs: [
      ['2026-03-02', 400],
      ['2026-03-09', -50],
    ],
    stated: 350,
  },
  'a day book whose credit notes are told by their type': {
    locale: 'en-GB',
    sheet: `
    Tran No.|Type|Date|A/C Ref|Inv Ref|Details|Net Amount|Tax Amount|T/C|Gross Amount
    101|PI|03/04/2026|TIM01|0042|Joists|200.00|40.00|T1|240.00
    102|PC|20/04/2026|TIM01|0043|Returned|20.00|4.00|T1|24.00
    |||||Totals:|180.00|36.00||216.00`,
    costs: [
      ['2026-04-03', 200],
      ['2026-04-20', -20],
    ],
    stated: 180,
  },
  'a vendor’s list with card expenses and payments of bills': {
    locale: 'en-US',
    sheet: `
    Date|Transaction Type|Num|Vendor|Memo/Description|Amount|Balance
    04/02/2026|Bill|77|Yard|Lumber|500.00|500.00
    04/03/2026|Credit Card Expense||Total|Fuel|60.00|560.00
    04/20/2026|Bill Payment (Check)|1001|Yard||500.00|60.00`,
    asks: ['payment'],
    answers: { payment: 'skip' },
    costs: [
      ['2026-04-02', 500],
      ['2026-04-03', 60],
    ],
  },
  'a bank statement': {
    locale: 'en-GB',
    sheet: `
    Date|Description|Amount|Balance
    14/03/2026|YARD|-120.00|880.00
    15/03/2026|CLIENT|5000.00|5880.00
    16/03/2026|HIRE|-80.00|5800.00`,
    asks: ['signs'],
    answers: { signs: 'negativeOnly' },
    costs: [
      ['2026-03-14', 120],
      ['2026-03-16', 80],
    ],
  },
  'an amount beside a tax that it may or may not hold': {
    locale: 'en-GB',
    sheet: `
    Date|Supplier|Amount|VAT
    14/03/2026|Yard|120.00|20.00`,
    asks: ['taxIncluded'],
    answers: { taxIncluded: 'yes' },
    costs: [['2026-03-14', 100]],
  },
  'a total and its tax': {
    locale: 'en-GB',
    sheet: `
    Date|Supplier|VAT|Total
    14/03/2026|Yard|20.00|120.00
    15/03/2026|Yard|-2.50|-15.00`,
    costs: [
      ['2026-03-14', 100],
      ['2026-03-15', -12.5],
    ],
  },
  'a date written once for several rows': {
    locale: 'en-GB',
    sheet: `
    Date|Item|Cost
    14th March 2026|Sand|30
    |Cement|45
    Mon 16-Mar-26|Skip|200`,
    asks: ['no_date'],
    answers: { no_date: 'count' },
    costs: [
      ['2026-03-14', 30],
      ['2026-03-14', 45],
      ['2026-03-16', 200],
    ],
  },
  'a purchase journal with a header of two rows': {
    locale: 'ro-RO',
    sheet: `
    JURNAL DE CUMPĂRĂRI
    Nr. crt.|Document||Furnizor||Total document (inclusiv TVA)|Achiziții cota 21%
    |Data|Număr|Denumire|Cod fiscal||Baza|TVA
    1|03.02.2026|F 0012|Depozit SRL|RO123|1.210,00|1.000,00|210,00
    2|04.02.2026|F 0013|Depozit SRL|RO123|-121,00|-100,00|-21,00
    |Total luna februarie||||1.089,00|900,00|189,00`,
    costs: [
      ['2026-02-03', 1000],
      ['2026-02-04', -100],
    ],
    stated: 900,
  },
  'a book of invoices received, with quarters': {
    locale: 'es-ES',
    sheet: `
    Fecha factura|Fecha vencimiento|Nº Factura|Proveedor|Base imponible|% IVA|Cuota IVA|Total factura
    05/02/2026|05/03/2026|A-1|Almacén|1.000,00 €|21|210,00 €|1.210,00 €
    Total 1T||||1.000,00 €||210,00 €|1.210,00 €
    3 de abril de 2026|03/05/2026|A-2|Almacén|250,50 €|21|52,61 €|303,11 €
    Total 2T||||250,50 €||52,61 €|303,11 €
    TOTAL||||1.250,50 €||262,61 €|1.513,11 €`,
    costs: [
      ['2026-02-05', 1000],
      ['2026-04-03', 250.5],
    ],
    stated: 1250.5,
  },
  'a ledger with a balance brought forward on a date': {
    locale: 'fr-FR',
    sheet: `
    Date|Journal|N° pièce|Libellé|Débit|Crédit|Solde
    01/01/2026|AN||Solde antérieur|2 000,00||2 000,00
    12 févr. 2026|AC|F12|Béton|1 234,56||3 234,56
    1er mars 2026|AC|A3|Avoir béton||34,56|3 200,00`,
    asks: ['maybe_total'],
    answers: { maybe_total: 'skip' },
    costs: [
      ['2026-02-12', 1234.56],
      ['2026-03-01', -34.56],
    ],
  },
  'bookings with a mark for debit or credit': {
    locale: 'de-DE',
    sheet: `
    Umsatz (ohne Soll/Haben-Kz)|Soll/Haben-Kennzeichen|WKZ Umsatz|Konto|Belegdatum|Belegfeld 1|Buchungstext
    1190,00|S|EUR|3400|05.03.2026|RE-1|Kies
    90,00|H|EUR|3400|06.03.2026|GS-1|Paletten`,
    costs: [
      ['2026-03-05', 1190],
      ['2026-03-06', -90],
    ],
  },
  'incoming invoices with a minus behind the figure': {
    locale: 'de-DE',
    sheet: `
    Rechnungsdatum|Fällig am|Lieferant|Re.-Nr.|Netto|USt|Brutto
    5. März 2026|19.03.26|Baustoffe|001|1.000,00|190,00|1.190,00
    06.03.26|20.03.26|Baustoffe|002|50,00-|9,50-|59,50-
    Summe||||950,00|180,50|1.130,50`,
    costs: [
      ['2026-03-05', 1000],
      ['2026-03-06', -50],
    ],
    stated: 950,
  },
  'a row in another currency, a day to come and one that never was': {
    locale: 'en-GB',
    sheet: `
    Date|Supplier|Amount
    14/03/2026|Yard|£100.00
    15/03/2026|Abroad|€80.00
    14/03/2062|Yard|£5.00
    31/02/2026|Yard|£6.00`,
    asks: ['unreadable_date', 'unreadable_date', 'other_currency'],
    answers: { unreadable_date: 'skip', other_currency: 'skip' },
    costs: [['2026-03-14', 100]],
  },
  'days and months in both orders': {
    locale: 'en-GB',
    sheet: `
    Date|Amount
    14/03/2026|1
    03/15/2026|2
    03/04/2026|4`,
    asks: ['dateOrder'],
    answers: { dateOrder: 'mdy' },
    costs: [
      ['2026-03-14', 1],
      ['2026-03-15', 2],
      ['2026-03-04', 4],
    ],
  },
  'a price beside a total, and a row that is void': {
    locale: 'en-GB',
    sheet: `
    Date|Supplier|Qty|Price|Total|Status
    14/03/2026|Yard|10|10|100|Paid
    15/03/2026|Yard|7|10|70|Voided`,
    asks: ['voided'],
    answers: { voided: 'skip' },
    costs: [['2026-03-14', 100]],
  },
  'refunds in a column of their own': {
    locale: 'en-GB',
    sheet: `
    Date|Supplier|Amount|Refund
    14/03/2026|Yard|200|
    15/03/2026|Yard||50`,
    costs: [
      ['2026-03-14', 200],
      ['2026-03-15', -50],
    ],
  },
  'no header': {
    locale: 'en-GB',
    sheet: `
    2026-03-14 10:22|Sand|30.00
    2026-03-15 08:00|Skip|200.00`,
    costs: [
      ['2026-03-14', 30],
      ['2026-03-15', 200],
    ],
  },
};
