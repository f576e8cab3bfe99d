/** The parts of a report in the reader's words, alike on a card, on its page and in shared text. */
import { useTranslation } from 'react-i18next';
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

export function useReportWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const stage = ({ stageName }) => stageName ?? t('report.removedStage');
  const notice = (each) =>
    t(each.code === 'progress_dropped' ? 'report.progressDropped' : 'report.costMoved', {
      stage: stage(each),
    });

  function holdUp({ state, reason, attempts }) {
    if (state === 'queued') return t('outbox.tryingAgain', { number: attempts, total: MAX_ATTEMPTS });
    if (reason.code === 'device') return t('outbox.deviceError');
    return [404, 410].includes(reason.status) ? t('outbox.gone') : errorText(reason);
  }

  return {
    stage,
    // Other programs may send any text as the weather.
    weather: (kind) => (Object.hasOwn(WEATHER_ICONS, kind) ? t(`weather.${kind}`) : kind),
    change: ({ fromPct, newPct }) =>
      [fromPct, newPct]
        .filter(Number.isFinite)
        .map((pct) => format.percent(pct))
        .join(' → '),
    // With points in every language, as maps read them.
    coordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    notToday: (day) => t('report.notToday', { day: format.day(day, { style: 'long' }) }),
    /** What the reader must be told, in sentences: why its outbox `item` is held up, and what did not arrive. */
    news: ({ item, notices }) =>
      [
        item?.reason && holdUp(item),
        ...notices.map(notice),
        ...(item?.lockedStageIds ?? []).map((id) =>
          t('report.editDropped', { stage: stage({ stageName: item.labels.stages[id]?.name }) }),
        ),
        item?.lostPhotoCount > 0 && t('outbox.photosLost', { count: item.lostPhotoCount }),
      ].filter(Boolean),
  };
}
