/** The jobs that need the owner, each with its weightiest reason in a sentence and the others folded under it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { Panel } from '@/components/figures/Panel';
import { Icon } from '@/components/Icon';
import { Row, useIsTextLarge } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { REASONS, useReasonSentence } from '@/hooks/dashboard/reasons';
import { BADGE_ROOM, Badge } from './Badge';
import { CutList } from './CutList';

const MOST_JOBS = 4;

function OtherReasons({ job: { name, reasons }, onOpen }) {
  const { t } = useTranslation();
  const sentenceOf = useReasonSentence();
  const [isOpen, setOpen] = useState(false);
  const others = reasons.slice(1);
  const names = others.map(({ reason }) => t(`attention.names.${reason}`)).join(' · ');
  const also = t('attention.also', { reasons: names });
  const indent = useIsTextLarge() ? null : styles.indented;
  if (isOpen) {
    return others.map((reason) => (
      <View key={reason.reason} style={indent}>
        <LineRow isTight label={`${name}: ${sentenceOf(reason)}`} onPress={() => onOpen(reason)}>
          <Text variant="small">{sentenceOf(reason)}</Text>
        </LineRow>
      </View>
    ));
  }
  return (
    <Touchable
      label={`${name}: ${also}`}
      aria-expanded={false}
      style={[styles.also, indent]}
      onPress={() => setOpen(true)}
    >
      <Text variant="small" tone="link">
        {also}
      </Text>
      <Icon name="chevron-down" size="small" tone="link" />
    </Touchable>
  );
}

function JobRow({ job, isFirst, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = job.reasons;
  const sentence = useReasonSentence()(first);
  const hasSum = toCents(job.atStake) > 0;
  const sum = hasSum ? ` ${t('attention.atStake', { amount: format.amount(job.atStake) })}` : '';
  return (
    <View>
      <LineRow
        label={`${job.name}: ${sentence}${sum}`}
        leading={<Badge {...REASONS[first.reason]} />}
        gap="none"
        isFirst={isFirst}
        onPress={() => onOpen(first)}
      >
        <NameAndFigure name={job.name} variant="strong">
          {hasSum && <Amount value={job.atStake} align="right" />}
        </NameAndFigure>
        <Text variant="small">{sentence}</Text>
      </LineRow>
      {job.reasons.length > 1 && <OtherReasons key={job.id} job={job} onOpen={onOpen} />}
    </View>
  );
}

/** `onOpen(page, params)` goes to where a reason is dealt with. */
export function AttentionPanel({ dashboard: { attention, counts }, asOf, onOpen }) {
  const { t } = useTranslation();
  const title = t('attention.title');
  if (attention.length === 0) {
    return (
      <Card fill="green" testID="all-well" style={styles.allWell}>
        <Row>
          <Icon name="checkmark-circle" tone="green" />
          <Text variant="label">{t('attention.none')}</Text>
        </Row>
      </Card>
    );
  }
  const renderRow = (job, { isFirst }) => (
    <JobRow
      job={job}
      isFirst={isFirst}
      onOpen={(reason) => onOpen(...REASONS[reason.reason].placeOf(job, reason))}
    />
  );
  return (
    <Panel title={title} hint={t('attention.hint')} asOf={asOf}>
      <CutList
        title={title}
        items={attention}
        total={counts.attention}
        pick={(whole) => whole.attention}
        most={MOST_JOBS}
        renderRow={renderRow}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  allWell: { paddingVertical: space.md },
  indented: { marginLeft: BADGE_ROOM },
  also: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: target.normal,
    marginTop: -space.sm,
    paddingBottom: space.sm,
  },
});
