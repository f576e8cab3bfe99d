/** Where a period's money went: by category, and by project or, within one project, by stage. */
import { useTranslation } from 'react-i18next';
import { COST_CATEGORIES } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { ShareBar } from '@/components/charts/ShareBar';
import { Panel } from '@/components/figures/Panel';
import { Text } from '@/components/Text';
import { chartColors, palette } from '@/constants/palette';
import { useFormat } from '@/context/format';
import { CutList } from './CutList';
import { Donut } from './Donut';

const MOST_PLACES = 5;

function PlaceRow({ place: { name, amount }, largest, ...props }) {
  const format = useFormat();
  return (
    <LineRow label={`${name}: ${format.cents(amount)}`} {...props} isFirst isTight>
      <NameAndFigure name={name}>
        <Amount cents={amount} variant="label" align="right" />
      </NameAndFigure>
      <ShareBar percent={amount > 0 ? (amount / largest) * 100 : 0} color={palette.active} />
    </LineRow>
  );
}

/** With `onChooseProject` the places are projects; without it they are one project's stages. */
export function SpendingPanel({ period, periodKey, periodName, onChooseProject }) {
  const { t } = useTranslation();
  const slices = period.categories.map(({ category, amount }) => ({
    id: category,
    name: t(`categories.${category}`),
    color: chartColors[COST_CATEGORIES.indexOf(category)],
    amount,
  }));
  const placesIn = ({ places: all }) =>
    all.map((place) => ({ ...place, name: place.name ?? t('terms.noStage') }));
  const places = placesIn(period);
  const title = onChooseProject ? t('dashboard.spending.byProject') : t('dashboard.spending.byStage');
  return (
    <Panel title={t('dashboard.spending.title')} hint={periodName}>
      {slices.length > 0 ? (
        <Donut slices={slices} caption={t('terms.expenses')} />
      ) : (
        <Text variant="small">{t('dashboard.spending.none')}</Text>
      )}
      {places.length > 0 && (
        <>
          <Text variant="strong" role="heading" aria-level={3}>
            {title}
          </Text>
          <CutList
            title={title}
            items={places}
            total={period.placeCount}
            pick={(whole) => placesIn(whole.periods[periodKey])}
            most={MOST_PLACES}
            renderRow={(place, props) => <PlaceRow place={place} largest={places[0].amount} {...props} />}
            onChoose={onChooseProject}
          />
        </>
      )}
    </Panel>
  );
}
