/**
 * Made-up bills and lists of stages, in the layouts of estimating programs. Each gives its `stages` as name and value,
 * and the `stated` total if it has one. With `asks`, those questions come first, and `answers` settles them.
 */
export const BILLS = {
  'a list with no header': {
    locale: 'en-GB',
    sheet: `
    Groundworks|£18,500
    Total station survey|£900
    Roof|£27,250.50`,
    asks: ['maybe_total'],
    answers: { maybe_total: 'count' },
    stages: { Groundworks: 18500, 'Total station survey': 900, Roof: 27250.5 },
  },
  'round figures that add up by chance': {
    locale: 'en-GB',
    sheet: `
    Stage|Value
    Foundations|10000
    Walls|5000
    Roof|5000
    HVAC|20000
    Plumbing|20000
    Contingency|3000`,
    stages: { Foundations: 10000, Walls: 5000, Roof: 5000, HVAC: 20000, Plumbing: 20000, Contingency: 3000 },
  },
  'a plain list in which some rows are the sums of their neighbours': {
    locale: 'en-GB',
    sheet: `
    Stage|Value
    Site set-up|2140
    Shell|18790
    Walls|11465
    Roof|7325
    Wiring|4310
    Plumbing|5085
    Services|9395
    Painting|2760`,
    asks: ['maybe_total', 'maybe_total'],
    answers: { maybe_total: 'skip' },
    stages: { 'Site set-up': 2140, Walls: 11465, Roof: 7325, Wiring: 4310, Plumbing: 5085, Painting: 2760 },
  },
  'a last row that is the sum under a name of its own': {
    locale: 'en-GB',
    sheet: `
    Stage|Value
    Foundations|10400
    Walls|5100
    Mill Lane|15500`,
    asks: ['maybe_total'],
    answers: { maybe_total: 'skip' },
    stages: { Foundations: 10400, Walls: 5100 },
  },
  'quantity and rate with no amounts and no header for the total': {
    locale: 'en-AU',
    sheet: `
    Item|Qty|Unit|Rate
    Slab|120.5|m2|$95.00
    Framing|1|item|$18,000.00
    Total|||$29,447.50`,
    stages: { Slab: 11447.5, Framing: 18000 },
    stated: 29447.5,
  },
  'a schedule of values with a header of two rows': {
    locale: 'en-US',
    sheet: `
    CONTINUATION SHEET|||Application no: 4
    A|B|C|D|E|G||H|I
    ITEM NO.|DESCRIPTION OF WORK|SCHEDULED VALUE|WORK COMPLETED||TOTAL COMPLETED AND STORED TO DATE|% (G ÷ C)|BALANCE TO FINISH|RETAINAGE
    |||FROM PREVIOUS APPLICATION|THIS PERIOD
    1|General conditions|$24,000.00|$6,000.00|$6,000.00|$12,000.00|50%|$12,000.00|$1,200.00
    2|Concrete|$80,000.00|$80,000.00|$ -|$80,000.00|100%|$ -|$8,000.00
    |GRAND TOTALS|$104,000.00|$86,000.00|$6,000.00|$92,000.00|88%|$12,000.00|$9,200.00`,
    stages: { 'General conditions': 24000, Concrete: 80000 },
    stated: 104000,
  },
  'a bill with lettered items, pounds and pence, collections and a summary': {
    locale: 'en-GB',
    sheet: `
    Ref|Description|Qty|Unit|Rate|£|p
    |BILL NO. 1 SUBSTRUCTURE
    |Excavating
    A|to reduce levels|40|m3|12.51|500|40
    B|Allow for keeping free of water||Item||250|00
    |To Collection||||750|40
    Ref|Description|Qty|Unit|Rate|£|p
    |BILL NO. 1 SUBSTRUCTURE (cont'd)
    A|Concrete in trenches|10|m3|140|1,400|00
    |To Collection||||1,400|00
    |COLLECTION
    |Page 1/1||||750|40
    |Page 1/2||||1,400|00
    |Carried to Summary||||2,150|40
    |BILL NO. 2 ROOF
    A|Tiling|100|m2|45|4,500|00
    B|Provisional sum for repairs||sum||1,000|00
    C|Leadwork|5|m|80|incl.
    |Carried to Summary||||5,500|00
    |GENERAL SUMMARY
    |Substructure||||2,150|40
    |Roof||||5,500|00
    |Total carried to Form of Tender||||7,650|40`,
    stages: { 'BILL NO. 1 SUBSTRUCTURE': 2150.4, 'BILL NO. 2 ROOF': 5500 },
  },
  'a summary before the bill': {
    locale: 'en-GB',
    sheet: `
    Section|Amount
    Groundworks|1,500.00
    Roofing|2,000.00
    Total|3,500.00

    No|Description|Qty|Rate|Amount
    |Groundworks
    1|Dig|10|50.00|500.00
    2|Fill|20|50.00|1,000.00
    |Roofing
    3|Tiles|40|50.00|2,000.00`,
    stages: { Groundworks: 1500, Roofing: 2000 },
    stated: 3500,
  },
  'divisions with overhead and a discount below the subtotal': {
    locale: 'en-US',
    sheet: `
    Cost code|Description|Qty|UOM|Unit cost|Total
    03|Concrete
    03-100|Footings|20|CY|200|4,000.00
    |Concrete Total||||4,000.00
    06|Carpentry
    06-100|Framing|1|LS|6000|6,000.00
    |Carpentry Total||||6,000.00
    |Subtotal||||10,000.00
    |Overhead & profit 10%||||1,000.00
    |Discount||||(110.00)
    |Total||||10,890.00`,
    asks: ['mark_up', 'mark_up'],
    answers: { mark_up: 'count' },
    stages: { Concrete: 3960, Carpentry: 5940, 'Overhead & profit 10%': 990 },
    stated: 10890,
  },
  'a pivot of trades, with material and labour apart': {
    locale: 'en-US',
    sheet: `
    Trade|Description|Material|Labor|Total
    Electrical|Rough-in|1,000|2,000|3,000
    |Fixtures|500|250|750
    Electrical Total||1,500|2,250|3,750
    Plumbing|Rough-in|800|900|1,700
    Plumbing Total||800|900|1,700
    Grand Total||2,300|3,150|5,450`,
    stages: { Electrical: 3750, Plumbing: 1700 },
    stated: 5450,
  },
  'two bidders side by side': {
    locale: 'en-GB',
    sheet: `
    Description|Amount|Amount
    Walls|100|120
    Roof|200|190`,
    asks: ['amountColumn'],
    answers: { amountColumn: 2 },
    stages: { Walls: 120, Roof: 190 },
  },
  'an error in an amount': {
    locale: 'en-GB',
    sheet: `
    Stage|Price
    Walls|#REF!
    Roof|200
    Drains|about 300`,
    asks: ['unreadable_amount', 'unreadable_amount'],
    answers: { unreadable_amount: 'skip' },
    stages: { Roof: 200 },
  },
  'phases that carry their sums and look like their lines': {
    locale: 'en-GB',
    sheet: `
    Task|Cost
    Shell|900
    Walls|500
    Roof|400
    Fit-out|350
    Doors|150
    Paint|200`,
    asks: ['maybe_total', 'maybe_total'],
    answers: { maybe_total: 'skip' },
    stages: { Shell: 900, 'Fit-out': 350 },
  },
  'form F3, with numbered columns and each item split up': {
    locale: 'ro-RO',
    sheet: `
    Formular F3|Lista cu cantități de lucrări
    SECȚIUNEA TEHNICĂ||||SECȚIUNEA FINANCIARĂ
    Nr.|Capitolul de lucrări|U.M.|Cantitatea|Prețul unitar (fără TVA) - Lei -|TOTALUL (fără TVA) - Lei -
    0|1|2|3|4|5 = 3 x 4
    1|Infrastructură||||3.500,00
    1.1|TSA02 Săpătură manuală|mc|10,000|150,00|1.500,00
    ||material:||0,00|0,00
    ||manopera:||120,00|1.200,00
    ||utilaj:||30,00|300,00
    1.2|CA01 Beton|mc|4,000|500,00|2.000,00
    ||material:||400,00|1.600,00
    ||manopera:||100,00|400,00
    2|Zidărie||||2.400,00
    2.1|CD05 Zidărie cărămidă|mc|3,000|800,00|2.400,00
    ||material:||800,00|2.400,00
    |Total cheltuieli directe||||5.900,00
    |TOTAL GENERAL (fără TVA)||||5.900,00
    |TVA (21,00%)||||1.239,00
    |TOTAL GENERAL (inclusiv TVA)||||7.139,00`,
    stages: { Infrastructură: 3500, Zidărie: 2400 },
    stated: 5900,
  },
  'a general estimate with net, tax and gross columns': {
    locale: 'ro-RO',
    sheet: `
    Nr. crt.|Denumirea capitolelor și subcapitolelor de cheltuieli|Valoare fără TVA|TVA|Valoare cu TVA
    ||lei|lei|lei
    CAPITOLUL 1 Amenajarea terenului
    1.1|Obținerea terenului|0,00|0,00|0,00
    1.2|Amenajarea terenului|12.000,00|2.520,00|14.520,00
    TOTAL CAPITOL 1||12.000,00|2.520,00|14.520,00
    CAPITOLUL 4 Investiția de bază
    4.1|Construcții și instalații|300.000,00|63.000,00|363.000,00
    4.1.1|Rezistență|200.000,00|42.000,00|242.000,00
    4.1.2|Arhitectură|100.000,00|21.000,00|121.000,00
    TOTAL CAPITOL 4||300.000,00|63.000,00|363.000,00
    TOTAL GENERAL||312.000,00|65.520,00|377.520,00
    din care C+M||300.000,00|63.000,00|363.000,00`,
    stages: { 'CAPITOLUL 1 Amenajarea terenului': 12000, 'CAPITOLUL 4 Investiția de bază': 300000 },
    stated: 312000,
  },
  'unit prices and values, each spanning material and labour': {
    locale: 'ro-RO',
    sheet: `
    Nr|Denumire|UM|Cant.|Preț unitar||Valoare
    ||||Material|Manoperă|Material|Manoperă
    1|Tencuieli|mp|100|12|30|1.200|3.000
    2|Șapă|mp|50|20|15|1.000|750
    |TOTAL|||||2.200|3.750`,
    stages: { Tencuieli: 4200, Șapă: 1750 },
    stated: 5950,
  },
  'chapters with a quantity of one, long texts and totals for each': {
    locale: 'es-ES',
    sheet: `
    Presupuesto
    Código|Nat|Ud|Resumen|CanPres|PrPres|ImpPres
    E01|Capítulo||DEMOLICIONES|1|1.450,00|1.450,00
    E01DT010|Partida|m2|Demolición total de tabique|100,00|10,00|1.000,00
    |||Demolición de tabiques de ladrillo, incluso limpieza y retirada.
    |||Total E01DT010|100,00|10,00|1.000,00
    E01DT020|Partida|m3|Carga de escombros|30,00|15,00|450,00
    |||Total E01|1|1.450,00|1.450,00
    E02|Capítulo||ALBAÑILERÍA|1|2.000,00|2.000,00
    E07LP010|Partida|m2|Fábrica de ladrillo|80,00|25,00|2.000,00
    |||Total E02|1|2.000,00|2.000,00
    |||Total 0|1|3.450,00|3.450,00`,
    stages: { DEMOLICIONES: 1450, ALBAÑILERÍA: 2000 },
    stated: 3450,
  },
  'measurements, then a summary with general costs and profit': {
    locale: 'es-ES',
    sheet: `
    Nº|Ud|Descripción|Medición|Precio|Importe
    CAPÍTULO 1 CIMENTACIÓN
    1.1|m³|Hormigón de limpieza
    ||Zapatas|4,000
    ||Total m³:|4,000|75,00|300,00
    1.2|kg|Acero
    ||Total kg:|1.000,000|1,70|1.700,00
    Total capítulo 1 CIMENTACIÓN|||||2.000,00
    CAPÍTULO 2 CUBIERTA
    2.1|m²|Teja
    ||Total m²:|100,000|30,00|3.000,00
    Total capítulo 2 CUBIERTA|||||3.000,00
    RESUMEN DE PRESUPUESTO
    1||CIMENTACIÓN|||2.000,00
    2||CUBIERTA|||3.000,00
    ||Presupuesto de ejecución material|||5.000,00
    ||13% Gastos generales|||650,00
    ||6% Beneficio industrial|||300,00
    ||Suma|||5.950,00
    ||21% I.V.A.|||1.249,50
    ||Presupuesto de ejecución por contrata|||7.199,50`,
    asks: ['mark_up', 'mark_up'],
    answers: { mark_up: 'skip' },
    stages: { 'CAPÍTULO 1 CIMENTACIÓN': 2000, 'CAPÍTULO 2 CUBIERTA': 3000 },
    stated: 5000,
  },
  'lots with sections, an option outside the total, and tax at two rates': {
    locale: 'fr-FR',
    sheet: `
    Art.|Désignation des ouvrages|U|Qté|Prix unitaire HT|Prix total HT
    |LOT 01 - GROS ŒUVRE
    1.1|Fondations
    1.1.1|Semelles|ml|40|85,00 €|3 400,00 €
    1.2|Élévations
    1.2.1|Murs|m²|100|62,50 €|6 250,00 €
    1.2.2|Option : enduit|m²|100|20,00 €|2 000,00 €
    |Total LOT 01||||9 650,00 €
    |LOT 02 - COUVERTURE
    2.1|Tuiles|m²|90|50,00 €|4 500,00 €
    2.2|Nettoyage|ft|1||compris
    |Total LOT 02||||4 500,00 €
    |Montant HT||||14 150,00 €
    |TVA 10 %||||450,00 €
    |TVA 20 %||||1 930,00 €
    |Montant TTC||||16 530,00 €
    |Acompte à la commande||||4 959,00 €`,
    stages: { 'LOT 01 - GROS ŒUVRE': 9650, 'LOT 02 - COUVERTURE': 4500 },
    stated: 14150,
  },
  'titles with items that may not be ordered, amounts carried over, and a summary': {
    locale: 'de-DE',
    sheet: `
    OZ|Leistungsbeschreibung|Menge|ME|Einheitspreis in EUR|Gesamtbetrag in EUR
    01|Rohbau
    01.01|Erdarbeiten
    01.01.0010|Aushub|1.250,000|m3|8,00|10.000,00
    01.01.0020|Bedarfsposition Fels|10,000|m3|90,00|nur E-Preis
    01.01.0030|Zulage Wasserhaltung|5,000|d|100,00|(500,00)
    |Übertrag:||||10.000,00
    |Übertrag:||||10.000,00
    01.01.0040|Verfüllen|200,000|m3|6,00|1.200,00
    Summe 01.01|Erdarbeiten||||11.200,00
    01.02|Beton
    01.02.0010|Bodenplatte|30,000|m3|180,00|5.400,00
    01.02.0020|Baustelle räumen|1,000|psch|750,-|750,-
    Summe 01.02|Beton||||6.150,00
    Summe 01|Rohbau||||17.350,00
    |Zusammenstellung
    01.01|Erdarbeiten||||11.200,00
    01.02|Beton||||6.150,00
    |Angebotssumme netto||||17.350,00
    |zzgl. 19 % MwSt.||||3.296,50
    |Angebotssumme brutto||||20.646,50`,
    stages: { Erdarbeiten: 11200, Beton: 6150 },
    stated: 17350,
  },
  'an item with a price and no amount, and no total to tell by': {
    locale: 'de-DE',
    sheet: `
    Pos.|Bezeichnung|Menge|Einheit|EP|GP
    1|Estrich|100|m²|25,00|2.500,00
    2|Fliesen|40|m²|60,00|`,
    asks: ['amount_missing'],
    answers: { amount_missing: 'count' },
    stages: { Estrich: 2500, Fliesen: 2400 },
  },
  'thousands that could be decimals': {
    locale: 'en-GB',
    sheet: `
    Stage|Value
    Walls|12.500
    Roof|8.250`,
    asks: ['decimalSign'],
    answers: { decimalSign: ',' },
    stages: { Walls: 12500, Roof: 8250 },
  },
  'a total far from the sum of the items': {
    locale: 'en-GB',
    sheet: `
    Stage|Value
    Walls|500
    Roof|700
    Total|5000`,
    asks: ['totalDiffers'],
    answers: { totalDiffers: 'items' },
    stages: { Walls: 500, Roof: 700 },
    stated: 5000,
  },
  'headings in capitals with sums, one of them out of date': {
    locale: 'en-GB',
    sheet: `
    Description|Qty|Unit|Rate|Total
    GROUNDWORKS||||1500
    Dig|10|m3|50|500
    Fill|20|m3|50|1000
    ROOFING||||1900
    Tiles|30|m2|50|1500
    Felt|50|m2|10|500
    DRAINS||||300
    Pipe|10|m|30|300`,
    asks: ['maybe_total'],
    answers: { maybe_total: 'skip' },
    stages: { GROUNDWORKS: 1500, ROOFING: 2000, DRAINS: 300 },
  },
  'subtotals with no label, and a lump sum between chapters': {
    locale: 'en-GB',
    sheet: `
    Item|Description|Quantity|Unit|Price|Amount
    1.0|Preliminaries||||2,000.00
    2.0|Walls
    2.1|Blockwork|50|m2|40.00|2,000.00
    2.2|Lintels|4|nr|25.00|100.00
    |||||2,100.00
    3.0|Roof
    3.1|Trusses|10|nr|90.00|900.00
    |||||900.00
    4.0|Scaffold||||1,200.00
    |||||6,200.00`,
    stages: { Preliminaries: 2000, Walls: 2100, Roof: 900, Scaffold: 1200 },
    stated: 6200,
  },
  'a list in phases with a subtotal for each': {
    locale: 'en-CA',
    sheet: `
    Description|Amount
    Excavation|4,000.00
    Footings|6,000.00
    Subtotal|10,000.00
    Framing|12,000.00
    Design fee|1,500.00
    Subtotal|13,500.00
    Total before tax|23,500.00
    HST (13%)|3,055.00
    Total|26,555.00`,
    stages: { Excavation: 4000, Footings: 6000, Framing: 12000, 'Design fee': 1500 },
    stated: 23500,
  },
  'amounts under an unknown heading, with a lump sum among them': {
    locale: 'es-ES',
    sheet: `
    Descripción|Cantidad|Vr. unitario|Vr. ítem
    Replanteo|100|3,50|350,00
    Andamios|||900,00`,
    stages: { Replanteo: 350, Andamios: 900 },
  },
  'rates and amounts of two bidders': {
    locale: 'en-US',
    sheet: `
    Description|Qty|Acme||Best
    ||Unit Price|Amount|Unit Price|Amount
    Asphalt|10|100|1000|110|1100`,
    asks: ['amountColumn'],
    answers: { amountColumn: 5 },
    stages: { Asphalt: 1100 },
  },
  'a subtotal with a quantity of one, and a deposit below the items': {
    locale: 'en-GB',
    sheet: `
    Description|Qty|Unit|Rate|Amount
    Dig|10|m|10|100
    Fill|10|m|20|200
    Groundworks total|1|item||300
    Pipe|10|m|45|450
    Deposit required||||90`,
    asks: ['maybe_total'],
    answers: { maybe_total: 'skip' },
    stages: { Dig: 100, Fill: 200, Pipe: 450 },
  },
  'cost groups numbered in hundreds': {
    locale: 'de-DE',
    sheet: `
    Nr.|Bezeichnung|Betrag
    300|Bauwerk|600
    310|Baugrube|400
    320|Gründung|200
    400|Technik|350
    410|Wasser|150
    420|Wärme|200`,
    stages: { Bauwerk: 600, Technik: 350 },
  },
  'inch marks and ditto marks from the clipboard': {
    locale: 'en-US',
    sheet: `
    Description|Qty|Unit|Rate|Amount
    2" pipe|10|lf|5.00|50.00
    3" pipe|10|"|6.00|60.00
    4" pipe|10|"|7.00|70.00`,
    stages: { '2" pipe': 50, '3" pipe': 60, '4" pipe': 70 },
  },
};
