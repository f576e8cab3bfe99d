/** Budget alerts: their count for the page's header, and their list. Those of closed work only show under "all". */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { percentOf, toCents } from '#rules';
import { LineRow } from '@/components/charts/LineRow';
import { LARGE_TEXT } from '@/components/charts/useRoom';
import { Panel } from '@/components/figures/Panel';
import { RowsSheet } from '@/components/figures/RowsSheet';
import { ShortList } from '@/components/figures/ShortList';
import { FitText } from '@/components/FitText';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/components/useTextScale';
import { pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const MOST_ALERTS = 3;
const LOOKS = {
  80: { icon: 'warning', tone: 'amber', fill: 'orange' },
  100: { icon: 'alert-circle', tone: 'red', fill: 'red' },
  closed: { icon: 'lock-closed', tone: 'secondary', fill: 'grey' },
};

const asItems = (alerts) =>
  alerts.map((alert) => ({
    ...alert,
    id: alert.stageId ?? alert.projectId,
    name: [alert.projectName, alert.stageName].filter(Boolean).join(' · '),
  }));
const countOpen = (alerts) => alerts.filter((alert) => !alert.isClosed).length;

function AlertRow({ alert, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, fill } = LOOKS[alert.isClosed ? 'closed' : alert.level];
  const [spent, budget] = [toCents(alert.spent), toCents(alert.budget)];
  // Rounded down, so that 99.6% does not read as a budget used up.
  const used = t('dashboard.alerts.used', { used: format.percent(Math.floor(percentOf(spent, budget))) });
  const rest =
    spent > budget
      ? t('dashboard.alerts.over', { amount: format.cents(spent - budget) })
      : t('dashboard.alerts.left', { amount: format.cents(budget - spent) });
  const state = [alert.isClosed && t('dashboard.alerts.closed'), used, rest].filter(Boolean);
  const badge = useTextScale() < LARGE_TEXT && (
    <View style={[styles.badge, { backgroundColor: pastels[fill] }]}>
      <Icon name={icon} tone={tone} size="small" />
    </View>
  );
  return (
    <LineRow label={`${alert.name}: ${state.join(', ')}`} leading={badge} {...props}>
      <Stack gap="none">
        <Text variant="label">{alert.name}</Text>
        <Row wrap gap="xs" style={styles.state}>
          {state.map((part, index) => (
            <FitText key={part} variant="small" tone={tone}>
              {index < state.length - 1 ? `${part} ·` : part}
            </FitText>
          ))}
        </Row>
      </Stack>
    </LineRow>
  );
}

const renderRow = (alert, props) => <AlertRow alert={alert} {...props} />;

export function AlertCount({ alerts, onOpen }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const count = countOpen(alerts);
  if (count === 0) return null;
  const { icon, tone, fill } = LOOKS[alerts[0].level];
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
      {isOpen && (
        <RowsSheet
          title={t('dashboard.alerts.title')}
          items={asItems(alerts)}
          renderRow={renderRow}
          onChoose={onOpen}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function AlertsPanel({ alerts, onOpen }) {
  const { t } = useTranslation();
  const title = t('dashboard.alerts.title');
  const count = countOpen(alerts);
  return (
    <Panel title={title} hint={count === 0 && t('dashboard.alerts.none')}>
      {alerts.length > 0 && (
        <ShortList
          title={title}
          renderRow={renderRow}
          items={asItems(alerts)}
          most={Math.min(count, MOST_ALERTS)}
          moreLabel={
            count > MOST_ALERTS ? undefined : t('dashboard.alerts.withClosed', { total: alerts.length })
          }
          onChoose={onOpen}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  state: { rowGap: 0 },
  badge: {
    width: space.xxl,
    height: space.xxl,
    marginRight: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.normal,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
});
