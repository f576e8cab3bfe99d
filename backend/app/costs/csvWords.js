/** The export's headings and fixed words, in each language. */

const headings = (...lines) => lines.join(', ').split(', ');

export const CSV_WORDS = {
  en: {
    columns: headings(
      'Date, Project, Stage, Type, Category, Supplier or worker, Invoice number',
      'Description, Hours, Hourly rate, Employer tax %, Amount, Currency, Entered by',
    ),
    kinds: { expense: 'Expense', timesheet: 'Timesheet', cost_line: 'Cost from a daily report' },
    categories: {
      material: 'Material',
      labour: 'Labour',
      supplier_invoice: 'Supplier invoice',
      other: 'Other',
      site: 'From site reports',
    },
  },
  ro: {
    columns: headings(
      'Data, Proiect, Etapă, Tip, Categorie, Furnizor sau muncitor, Număr factură',
      'Descriere, Ore, Tarif orar, Taxe angajator %, Sumă, Monedă, Introdus de',
    ),
    kinds: { expense: 'Cheltuială', timesheet: 'Pontaj', cost_line: 'Cost dintr-un raport zilnic' },
    categories: {
      material: 'Materiale',
      labour: 'Manoperă',
      supplier_invoice: 'Factură furnizor',
      other: 'Altele',
      site: 'Din rapoarte',
    },
  },
  es: {
    columns: headings(
      'Fecha, Proyecto, Fase, Tipo, Categoría, Proveedor u operario, Número de factura',
      'Descripción, Horas, Precio por hora, Cotización de empresa %, Importe, Moneda, Registrado por',
    ),
    kinds: { expense: 'Gasto', timesheet: 'Parte de horas', cost_line: 'Coste de un parte diario' },
    categories: {
      material: 'Material',
      labour: 'Mano de obra',
      supplier_invoice: 'Factura de proveedor',
      other: 'Otros',
      site: 'De los partes diarios',
    },
  },
  fr: {
    columns: headings(
      'Date, Projet, Lot, Type, Catégorie, Fournisseur ou ouvrier, Numéro de facture',
      'Description, Heures, Taux horaire, Charges patronales %, Montant, Devise, Saisi par',
    ),
    kinds: { expense: 'Dépense', timesheet: 'Feuille d’heures', cost_line: 'Coût d’un rapport journalier' },
    categories: {
      material: 'Matériaux',
      labour: 'Main-d’œuvre',
      supplier_invoice: 'Facture fournisseur',
      other: 'Autre',
      site: 'Issu des rapports',
    },
  },
  de: {
    columns: headings(
      'Datum, Projekt, Bauabschnitt, Art, Kategorie, Lieferant oder Mitarbeiter, Rechnungsnummer',
      'Beschreibung, Stunden, Stundensatz, Lohnnebenkosten %, Betrag, Währung, Erfasst von',
    ),
    kinds: { expense: 'Ausgabe', timesheet: 'Stundenzettel', cost_line: 'Kosten aus einem Tagesbericht' },
    categories: {
      material: 'Material',
      labour: 'Lohn',
      supplier_invoice: 'Lieferantenrechnung',
      other: 'Sonstiges',
      site: 'Aus Tagesberichten',
    },
  },
};
