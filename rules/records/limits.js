/** Every limit on input. Past one of these the answer is a refusal, and nothing is stored. */

const MIB = 1024 * 1024;

export const LIMITS = {
  amountCents: 99_999_999_999,
  // A forecast can be twenty times a total, and must still be exact.
  totalCents: 99_999_999_999_999,
  hoursPerEntry: 24,
  employerTaxPct: 60,

  firstDay: '2000-01-01',
  lastDay: '2099-12-31',
  // A phone east of the server is already in tomorrow.
  daysAhead: 1,

  nameLength: 200,
  notesLength: 10_000,
  emailLength: 254,
  passwordMinLength: 8,
  passwordLength: 200,
  pushTokenLength: 1000,

  stagesPerProject: 500,
  workersPerProject: 1000,
  costLinesPerReport: 100,
  crewLinesPerReport: 100,
  photosPerReport: 10,
  attachmentsPerExpense: 10,
  supersededEdits: 100,
  touchedValues: 2000,
  costsPerWorkbook: 60_000,

  importRows: 20_000,
  // With headings, totals and empty rows.
  sheetRows: 100_000,
  unpackedSheetBytes: 32 * MIB,
  importJsonBytes: 12 * MIB,

  jsonBytes: MIB,
  accountJsonBytes: 8192,
  fileBytes: 15 * MIB,
  picturePixels: 100_000_000,
  pictureEdgePx: 65_535,
  photoEdgePx: 1920,
  photoQuality: 0.7,
  thumbnailEdgePx: 320,
  gpsWarningM: 100,
  unclaimedDocumentDays: 30,
  unclaimedPictureDays: 365,

  pageSize: 50,
  maxPageSize: 200,
  linesPerPage: 5000,
  unreadCounted: 100,
  requestsPerMinute: 1200,

  wrongGuesses: 10,
  wrongGuessesPerAddress: 100,
  guessWindowMinutes: 15,
  wrongEmailCodesPerWeek: 25,
  wrongInviteCodesPerDay: 100,
  freshSignInMinutes: 15,
  signInIdleDays: 180,
  codeLength: 6,
  emailCodeMinutes: 10,
  emailCodeTries: 5,
  inviteDays: 7,
  sitesPerInvite: 100,
  inviteMailsPerDay: 100,
};
