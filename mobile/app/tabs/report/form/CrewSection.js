/** Who was here: one tap for the site's last crew, and then a row for each person. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { RecordCard, Section } from '@/components/Card';
import { DoubleTapCover } from '@/components/DoubleTapCover';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { space, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { useDraftCrew } from '@/hooks/reports/useDraftCrew';
import { presentCrew } from '@/services/outbox/draftCrew';
import { CrewLineSheet } from './CrewLineSheet';
import { CrewNamesSheet } from './CrewNamesSheet';
import { CrewRow } from './CrewRow';

function LastCrew({ lines, onBring, onAddNames }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  return (
    <Row>
      <RecordCard
        fill="purple"
        style={styles.last}
        leading={<Icon name="people-outline" />}
        title={t('crew.sameCrew')}
        detail={`${words.crew(lines)} · ${format.day(lines[0].date)}`}
        onPress={onBring}
      />
      <IconButton
        icon="person-add-outline"
        size="glove"
        label={t('crew.addName')}
        style={styles.add}
        onPress={onAddNames}
      />
    </Row>
  );
}

export function CrewSection({ form }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const crew = useDraftCrew(form);
  const [isAdding, setAdding] = useState(false);
  const [openId, setOpenId] = useState(null);
  const openLine = crew.lines.find(({ id }) => id === openId);
  const addNames = () => setAdding(true);
  const addButton = { kind: 'outline', size: 'glove', icon: 'person-add-outline', onPress: addNames };

  function renderCrew() {
    if (crew.lines.length === 0 && crew.last.length > 0)
      return <LastCrew lines={crew.last} onBring={crew.bringLast} onAddNames={addNames} />;
    if (crew.lines.length === 0) return <Button {...addButton} label={t('crew.whoWasHere')} />;
    const summary = (
      <Text variant="small" tone="secondary" aria-live="polite">
        {words.crew(presentCrew(form.draft))}
      </Text>
    );
    return (
      <Section title={t('crew.whoWasHere')} action={summary}>
        <Stack gap="xs">
          {crew.lines.map((line) => (
            <CrewRow key={line.id} form={form} crew={crew} line={line} onOpen={() => setOpenId(line.id)} />
          ))}
        </Stack>
        <Button {...addButton} label={t('crew.addName')} disabled={crew.isFull} />
        <DoubleTapCover />
      </Section>
    );
  }

  return (
    <>
      {renderCrew()}
      {isAdding && <CrewNamesSheet crew={crew} onClose={() => setAdding(false)} />}
      {openLine && <CrewLineSheet form={form} crew={crew} line={openLine} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  last: { flex: 1, minHeight: target.glove, justifyContent: 'center', paddingVertical: space.xs },
  add: { borderWidth: 1.5, borderColor: palette.ink },
});
