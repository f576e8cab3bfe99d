/**
 * Budget alerts, under their projects: their count for the page's header, and their list. Those that only reflect
 * work done on budget, and those of closed work, are folded away.
 */
import groupBy from 'lodash/groupBy.js';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPressingAlert, reachedPct, toCents } from '#rules';
import { Button } from '@/components/Button';
import { LineRow } from '@/components/charts/LineRow';
import { Panel } from '@/components/figures/Panel';
import { FitText } from '@/components/FitText';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { Badge } from './Badge';
import { WholeListSheet } from './CutList';

const MOST_ALERTS = 4;
const LOOKS = {
  80: { icon: 'warning', tone: 'amber', fill: 'orange' },
  100: { icon: 'alert-circle', tone: 'red', fill: 'red' },
  onBudget: { icon: 'checkmark', tone: 'green' },
  closed: { icon: 'lock-closed', tone: 'secondary' },
};

const quietStateOf = ({ isClosed, isOnBudget }) => (isClosed ? 'closed' : isOnBudget && 'onBudget');

/** Each project's alerts together, in the order of its worst. Those that are folded away follow all the others. */
function grouped(alerts) {
  const groups = groupBy(alerts, (alert) => `${isPressingAlert(alert)} ${alert.projectId}`);
  return Object.values(groups).flatMap((group) =>
    group.map((alert, index) => ({
      ...alert,
      id: alert.stageId ?? alert.projectId,
      name: [alert.projectName, alert.stageName].filter(Boolean).join(' · '),
      startsGroup: index === 0,
    })),
  );
}

function AlertRow({ alert, isFirst, isSearched, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const quietState = quietStateOf(alert);
  const look = LOOKS[quietState || alert.level];
  const [spent, budget] = [toCents(alert.spent), toCents(alert.budget)];
  const used = t('dashboard.alerts.used', { used: format.percent(reachedPct(spent, budget)) });
  const rest =
    spent > budget
      ? t('dashboard.alerts.over', { amount: format.cents(spent - budget) })
      : t('dashboard.alerts.left', { amount: format.cents(budget - spent) });
  const state = [quietState && t(`dashboard.alerts.${quietState}`), used, rest].filter(Boolean);
  return (
    <View>
      {(alert.startsGroup || isSearched) && (
        <Text variant="strong" style={[styles.project, !isFirst && styles.ruled]}>
          {alert.projectName}
        </Text>
      )}
      <LineRow
        isFirst
        isTight
        label={`${alert.name}: ${state.join(', ')}`}
        leading={<Badge {...look} />}
        onPress={onPress}
      >
        <Stack gap="none">
          <Text variant="label">{alert.stageName ?? t('dashboard.alerts.wholeProject')}</Text>
          <Row wrap gap="xs" style={styles.state}>
            {state.map((part, index) => (
              <FitText key={part} variant="small" tone={look.tone}>
                {index < state.length - 1 ? `${part} ·` : part}
              </FitText>
            ))}
          </Row>
        </Stack>
      </LineRow>
    </View>
  );
}

const renderRow = (alert, props) => <AlertRow alert={alert} {...props} />;

function AlertsSheet({ dashboard: { alerts, counts }, onOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <WholeListSheet
      title={t('dashboard.alerts.title')}
      items={grouped(alerts)}
      total={counts.alerts}
      pick={(whole) => grouped(whole.alerts)}
      renderRow={renderRow}
      onChoose={onOpen}
      onClose={onClose}
    />
  );
}

export function AlertCount({ dashboard, onOpen }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const count = dashboard.counts.pressingAlerts;
  if (count === 0) return null;
  const { icon, tone, fill } = LOOKS[dashboard.alerts[0].level];
  return (
    <>
      <Touchable
        label={t('dashboard.alerts.count', { count })}
        style={[styles.count, { backgroundColor: pastels[fill] }]}
        onPress={() => setOpen(true)}
      >
        <Icon name={icon} tone={tone} />
        <Text variant="strong" tone={tone}>
          {count}
        </Text>
      </Touchable>
      {isOpen && <AlertsSheet dashboard={dashboard} onOpen={onOpen} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AlertsPanel({ dashboard, asOf, onOpen }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { alerts: total, pressingAlerts } = dashboard.counts;
  const shown = grouped(dashboard.alerts.filter(isPressingAlert).slice(0, MOST_ALERTS));
  const allWell = total === 0 ? t('dashboard.alerts.none') : t('dashboard.alerts.nonePressing');
  const more =
    pressingAlerts > shown.length
      ? t('dashboard.showAll', { total })
      : t('dashboard.alerts.folded', { total: total - shown.length });
  return (
    <Panel title={t('dashboard.alerts.title')} hint={pressingAlerts === 0 && allWell} asOf={asOf}>
      {total > 0 && (
        <View style={styles.list}>
          {shown.map((alert, index) => (
            <Fragment key={alert.id}>
              {renderRow(alert, { isFirst: index === 0, onPress: () => onOpen(alert) })}
            </Fragment>
          ))}
          {total > shown.length && <Button kind="plain" label={more} onPress={() => setOpen(true)} />}
        </View>
      )}
      {isOpen && <AlertsSheet dashboard={dashboard} onOpen={onOpen} onClose={() => setOpen(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -space.sm },
  project: { paddingTop: space.sm },
  ruled: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: palette.hairline },
  state: { rowGap: 0 },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.normal,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
});
