/** The parts of a report in the reader's words, alike on a card, on its page and in shared text. */
import { useTranslation } from 'react-i18next';
import { HOUR_DECIMALS, searchKey, sumOf } from '#rules';
import { MAX_ATTEMPTS } from '@/services/outbox/items';
import { useErrorText } from './errorText';
import { useFormat } from './format';

export const WEATHER_ICONS = {
  sun: 'sunny-outline',
  cloud: 'cloudy-outline',
  rain: 'rainy-outline',
  wind: 'flag-outline',
  snow: 'snow-outline',
  storm: 'thunderstorm-outline',
};

const NOTICE_KEYS = {
  progress_dropped: 'report.progressDropped',
  cost_moved_to_project: 'report.costMoved',
  cost_converted: 'report.costEditNotTaken',
  edit_dropped: 'report.editDropped',
  moved_meanwhile: 'outbox.movedMeanwhile',
};
const HOLD_UP_KEYS = { record_awaited: 'outbox.awaited', server_outdated: 'outbox.serverOutdated' };
const FIELD_KEYS = {
  projectId: 'terms.project',
  date: 'terms.date',
  notes: 'report.notes',
  problem: 'problem.tick',
  weather: 'report.weather',
};

export function useReportWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const stage = ({ stageName }) => stageName ?? t('report.removedStage');
  // Other programs may send any text as the weather.
  const weather = (kind) => (Object.hasOwn(WEATHER_ICONS, kind) ? t(`weather.${kind}`) : kind);
  const inHours = (hours) => ({ hours: format.number(hours, { maxDecimals: HOUR_DECIMALS }) });
  const hours = (count) => t('crew.hours', inHours(count));
  const stageKnownTo = (item, { stageId, stageName }) =>
    stage({ stageName: stageName ?? item?.labels.stages[stageId]?.name });

  function holdUp(item) {
    const { state, reason, attempts } = item;
    if (Object.hasOwn(HOLD_UP_KEYS, reason.code)) return t(HOLD_UP_KEYS[reason.code]);
    if (state === 'queued') return t('outbox.tryingAgain', { number: attempts, total: MAX_ATTEMPTS });
    if (reason.code === 'device') return t('outbox.deviceError');
    if (reason.code === 'stage_finalized')
      return t('outbox.notMoved', { stage: stageKnownTo(item, reason.details) });
    if (![404, 410].includes(reason.status)) return errorText(reason);
    return t(item.isResent && reason.status === 404 ? 'outbox.siteLost' : 'outbox.gone');
  }

  function whyNotDeleted(item, reason) {
    if (reason.code === 'stage_finalized')
      return t('outbox.notDeletedFinalized', { stage: stageKnownTo(item, reason.details) });
    if (reason.code === 'stale_edit') return t('outbox.notDeletedChanged');
    return t('outbox.notDeleted', { reason: errorText(reason) });
  }

  function replaced(item, { field, line, value }) {
    const [name, part] = field.split('.');
    const what = line
      ? (line.description ?? line.workerName ?? stageKnownTo(item, line))
      : t(FIELD_KEYS[name] ?? 'location.title');
    if (line && !part && value === null) return t('outbox.broughtBack', { what });
    const amount = () => format.amount(line.amount, { currency: item.record.currency });
    const percent = () => format.percent(line.newPct);
    const show = {
      date: () => format.day(value),
      notes: () => value,
      weather: () => weather(value),
      progress: percent,
      'progress.newPct': percent,
      crew: () => hours(line.hours),
      'crew.hours': () => hours(value),
      costs: amount,
      'costs.amount': amount,
      'costs.description': () => value,
      stageId: () => stageKnownTo(item, line),
    }[part === 'stageId' ? part : field];
    return show && value !== null && value !== ''
      ? t('outbox.replacedValue', { what, value: show() })
      : t('outbox.replaced', { what });
  }

  function tell(item, each) {
    if (each.code === 'replaced') return replaced(item, each);
    if (each.code === 'not_deleted') return whyNotDeleted(item, each.reason);
    const key = each.list === 'crew' ? 'report.hoursMoved' : NOTICE_KEYS[each.code];
    return key && t(key, { stage: stageKnownTo(item, each), description: each.description });
  }

  function photoNews({ news, refusedFiles }) {
    const lost = news.filter(({ code }) => code === 'file_lost').length;
    const count = refusedFiles.length;
    const why = ({ reason }) => (reason.status === 413 ? t('outbox.tooLarge') : errorText(reason));
    return [
      count > 0 && `${t('outbox.photosRefused', { count })} ${why(refusedFiles[0])}`,
      lost > 0 && t('outbox.photosLost', { count: lost }),
    ];
  }

  return {
    stage,
    weather,
    hours,
    /** The `hours` of a label, in the reader's figures. */
    inHours,
    /** "5 workers · 40 h". Someone who is split over two stages counts once. */
    crew: (lines) =>
      t('crew.summary', {
        count: new Set(lines.map(({ workerName }) => searchKey(workerName))).size,
        ...inHours(sumOf(lines, (line) => (Number.isFinite(line.hours) ? line.hours : 0))),
      }),
    change: ({ fromPct, newPct }) =>
      [fromPct, newPct]
        .filter(Number.isFinite)
        .map((pct) => format.percent(pct))
        .join(' → '),
    // With points in every language, as maps read them.
    coordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    notToday: (day) => t('report.notToday', { day: format.day(day, { style: 'long' }) }),
    /** What the reader must be told, in sentences: why its outbox `item` is held up, and what did not go as meant. */
    news({ item, notices }) {
      const told = [...notices, ...(item?.news ?? [])].map((each) => tell(item, each));
      const lines = item ? [item.reason && holdUp(item), ...photoNews(item), ...told] : told;
      return [...new Set(lines.filter(Boolean))];
    },
  };
}
