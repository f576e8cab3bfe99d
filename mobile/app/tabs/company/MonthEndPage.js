/** Month end: each project as it stood on the month's last day, each person's hours, and the workbook of it all. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lastDayOf } from '#rules';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/fields/ChipsField';
import { Row, Stack, useIsDesk } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useMonthEnd } from '@/hooks/monthEnd/useMonthEnd';
import { Stepper } from '../dashboard/Stepper';
import { HoursCard, StandingCard } from './MonthEndCards';
import { useMonthEndColumns } from './useMonthEndColumns';

const PARTS = ['projects', 'hours'];

function Toolbar({ view, part, onPart }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = PARTS.map((value) => ({ value, label: t(`monthEnd.sheets.${value}`) }));
  return (
    <Stack>
      <Row spread wrap gap="md">
        <Row style={styles.stepper}>
          <Stepper
            label={format.month(view.month, { withYear: true })}
            onEarlier={view.showEarlier}
            onLater={view.showLater}
          />
        </Row>
        <Button
          icon="share-outline"
          label={t('monthEnd.export')}
          busy={view.isExporting}
          onPress={view.exportWorkbook}
        />
      </Row>
      <Text variant="small" tone="secondary">
        {t('monthEnd.exportHint')}
      </Text>
      {view.isRunning && (
        <Text variant="small" tone="amber">
          {t('monthEnd.stillRunning')}
        </Text>
      )}
      <ChipsField options={parts} value={part} onChange={onPart} />
    </Stack>
  );
}

export function MonthEndPage({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const view = useMonthEnd();
  const [part, setPart] = useState(PARTS[0]);
  const { data } = view.read;
  const columns = useMonthEndColumns(data?.hoursTotal);
  const month = data?.month ?? view.month;

  const { items, caption, emptyText, open, drawCard, drawTotal } = {
    projects: {
      items: data?.projects ?? [],
      caption: t('monthEnd.asAt', { date: format.day(lastDayOf(month)) }),
      emptyText: t('monthEnd.empty'),
      open: ({ id }) => navigation.navigate('Project', { projectId: id }),
      drawCard: (project, props) => (
        <StandingCard title={project.name} detail={project.client} figures={project} {...props} />
      ),
      drawTotal: (detail) => (
        <StandingCard fill="aqua" title={t('monthEnd.allProjects')} detail={detail} figures={data.totals} />
      ),
    },
    hours: {
      items: data?.hours.map((person) => ({ ...person, id: `hours of ${person.workerName}` })) ?? [],
      caption: t('monthEnd.hoursIn', { month: format.month(month) }),
      emptyText: t('monthEnd.noHours'),
      open: ({ workerName }) => navigation.navigate('AllCosts', { search: workerName, month }),
      drawCard: (person, props) => <HoursCard title={person.workerName} labour={person} {...props} />,
      drawTotal: (title) => <HoursCard fill="aqua" title={title} labour={data.hoursTotal} />,
    },
  }[part];

  return (
    <Screen title={t('monthEnd.title')} onBack={navigation.goBack}>
      <List
        read={view.read}
        items={items}
        header={
          <>
            <Toolbar view={view} part={part} onPart={setPart} />
            {!isDesk && items.length > 0 && drawTotal(caption)}
          </>
        }
        empty={{ icon: 'calendar-outline', text: emptyText }}
        table={{ label: caption, note: caption, columns: columns[part], onOpen: open }}
        renderCard={(item) => drawCard(item, { fill: 'blue', onPress: () => open(item) })}
      />
    </Screen>
  );
}

// The stepper's arrows reach into the room around it.
const styles = StyleSheet.create({ stepper: { flexShrink: 1, paddingHorizontal: space.sm } });
