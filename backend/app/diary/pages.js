/** Draws a site diary, and yields its bytes as they are made, so that a year takes no more memory than a week. */
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { formatDay, formatNumber, formatPercent, sumOf, WEATHER_KINDS } from '#rules';

import { batchesOf } from '../database/queries.js';
import { hasArrived } from '../media/attachments.js';
import {
  bodyWidth,
  BOLD,
  footer,
  GAP,
  GREY,
  linesOf,
  makeRoom,
  MARGIN,
  row,
  rule,
  startPdf,
} from '../pdf/page.js';
import { wordsIn } from '../words.js';

const LABEL_WIDTH = 100;
const FIGURE_WIDTH = 100;
const SMALL = { size: 8, color: GREY };
const RED = '#B71C1C';
const PHOTO_GROUND = '#F5F5F5';
const PHOTOS_PER_ROW = 2;
const PHOTO_HEIGHT = 178;
const PHOTO_GUTTER = 8;
const CAPTION_HEIGHT = 22;
// A day's heading keeps this much of its entry with it.
const ENTRY_START_HEIGHT = 110;
const PAGES_HELD = 20;

const label = (text = '') => ({ text, width: LABEL_WIDTH, size: 9, color: GREY });
/** pdfkit takes seconds to break a word that fills many lines, so it is given places to break. */
const breakable = (text) => text.replace(/\S{40}(?=\S)/gu, '$&\u200b');
/** A paragraph is laid out in one go, so one of over half a page is cut, between two words. */
const paragraphsOf = (notes) =>
  linesOf(notes).flatMap((line) => breakable(line).match(/.{1,2000}(?:[\s\u200b]|$)/gsu));

const figure = (text) => ({ text, width: FIGURE_WIDTH, align: 'right', fits: true });

/** The bytes made so far. Other requests get a turn with them. */
async function* drawnBytes(pdf) {
  if (pdf.readableLength > 0) yield pdf.read();
  await letOthersRun();
}

/** Rows under one label, which stands beside the first. */
async function* section(pdf, title, rows) {
  for (const [index, cells] of rows.entries()) {
    row(pdf, [label(index === 0 ? title : ''), ...cells]);
    yield* drawnBytes(pdf);
  }
  if (rows.length > 0) pdf.y += GAP / 3;
}

async function* drawTitle(pdf, { t, companyName, project, period, reportIds }) {
  // The first use of each font reads it, which takes a while.
  yield* drawnBytes(pdf);
  row(pdf, [{ text: t('diary.title'), font: BOLD, size: 20 }]);
  yield* drawnBytes(pdf);
  row(pdf, [{ text: companyName, color: GREY }]);
  yield* drawnBytes(pdf);
  pdf.y += GAP / 2;
  const facts = [
    [t('terms.project'), project.name],
    [t('invoicePdf.site'), project.siteAddress],
    [t('invoicePdf.client'), project.client],
    [t('diary.period'), period],
    [t('diary.reports'), reportIds.length > 0 ? String(reportIds.length) : t('errors.no_reports')],
  ];
  for (const [name, text] of facts) if (text) row(pdf, [label(name), { text }]);
}

function progressRows({ locale }, progress) {
  const percent = (pct) => formatPercent(pct, { locale });
  return progress.map(({ stageName, fromPct, newPct }) => [
    { text: stageName },
    figure([...new Set([fromPct, newPct])].map(percent).join(' → ')),
  ]);
}

function crewRows({ t, locale }, crew) {
  const hours = (value) => figure(t('crew.hours', { hours: formatNumber(value, { locale }) }));
  const rows = crew.map((line) => [
    { text: line.workerName },
    { text: line.stageName ?? '', color: GREY },
    hours(line.hours),
  ]);
  const total = [{ text: t('terms.total') }, hours(sumOf(crew, (line) => line.hours))];
  return crew.length > 1 ? [...rows, total.map((cell) => ({ ...cell, font: BOLD }))] : rows;
}

async function* drawText(pdf, diary, { date, authorName, problem, weather, progress, crew, notes, photos }) {
  const { t, locale } = diary;
  const day = formatDay(date, { locale, style: 'long' });
  row(pdf, [
    { text: day[0].toLocaleUpperCase(locale) + day.slice(1), font: BOLD, size: 12, width: 290 },
    { text: authorName, align: 'right', color: GREY },
  ]);
  rule(pdf);
  if (problem) row(pdf, [{ text: t('problem.tick'), font: BOLD, color: RED }]);
  const weatherText = WEATHER_KINDS.includes(weather) ? t(`weather.${weather}`) : weather;
  yield* section(pdf, t('report.weather'), weather ? [[{ text: weatherText }]] : []);
  yield* section(pdf, t('terms.progress'), progressRows(diary, progress));
  yield* section(pdf, t('diary.crew'), crewRows(diary, crew));
  yield* section(
    pdf,
    t('report.notes'),
    paragraphsOf(notes).map((text) => [{ text }]),
  );
  const count = photos.filter((photo) => !hasArrived(photo)).length;
  yield* section(
    pdf,
    t('report.photos'),
    count > 0 ? [[{ text: t('report.photosAwaited', { count }) }]] : [],
  );
}

function drawPictures(pdf, { t }, pictures) {
  makeRoom(pdf, PHOTO_HEIGHT + CAPTION_HEIGHT);
  const width = (bodyWidth(pdf) + PHOTO_GUTTER) / PHOTOS_PER_ROW - PHOTO_GUTTER;
  const top = pdf.y;
  pictures.forEach(({ jpeg }, index) => {
    const left = MARGIN + index * (width + PHOTO_GUTTER);
    pdf.rect(left, top, width, PHOTO_HEIGHT).fill(PHOTO_GROUND);
    if (jpeg) pdf.image(jpeg, left, top, { fit: [width, PHOTO_HEIGHT], align: 'center', valign: 'center' });
  });
  pdf.y = top + PHOTO_HEIGHT + GAP / 3;
  const captionOf = ({ jpeg, caption }) => ({
    text: jpeg ? caption : [caption, t('diary.photoLost')],
    ...SMALL,
  });
  const [first, ...others] = pictures.map(captionOf);
  row(pdf, [{ ...first, width }, ...others]);
  pdf.y += GAP / 3;
}

/** Ends the pages that are held, each with its footer, and so lets go of them. */
function endPages(pdf, { t, project, period }) {
  const { start, count } = pdf.bufferedPageRange();
  for (let index = start; index < start + count; index += 1) {
    pdf.switchToPage(index);
    footer(pdf, [t('diary.page', { page: index + 1 }), period, project.name].join(' · '));
  }
  pdf.flushPages();
}

async function* drawEntry(pdf, diary, entry) {
  const { t, locale, pictureOf } = diary;
  pdf.y += GAP * 1.5;
  if (pdf.bufferedPageRange().count >= PAGES_HELD) {
    endPages(pdf, diary);
    pdf.addPage();
  }
  makeRoom(pdf, ENTRY_START_HEIGHT);
  yield* drawText(pdf, diary, entry);
  yield* drawnBytes(pdf);

  const about = { date: formatDay(entry.date, { locale }), author: entry.authorName };
  let number = 0;
  for (const photos of batchesOf(entry.photos.filter(hasArrived), PHOTOS_PER_ROW)) {
    const pictures = [];
    for (const photo of photos) {
      number += 1;
      pictures.push({ jpeg: await pictureOf(photo), caption: t('diary.caption', { ...about, number }) });
    }
    drawPictures(pdf, diary, pictures);
    yield* drawnBytes(pdf);
  }
}

export async function* drawDiary(facts) {
  const { locale, from, to, project, companyName, currency, entries } = facts;
  const t = wordsIn(locale);
  const period = [...new Set([from, to])].map((day) => formatDay(day, { locale })).join(' – ');
  const diary = { ...facts, t, period };
  const pdf = startPdf({
    title: `${t('diary.title')} · ${project.name}`,
    author: companyName,
    locale,
    currency,
  });

  yield* drawTitle(pdf, diary);
  for await (const entry of entries) yield* drawEntry(pdf, diary, entry);
  endPages(pdf, diary);
  pdf.end();
  yield* pdf;
}
