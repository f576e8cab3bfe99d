/** One line of the crew: a tick, the name with its stage, and the hours between two buttons for gloves. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '#rules';
import { IconButton } from '@/components/Button';
import { RecordCard } from '@/components/Card';
import { useRedField } from '@/components/FormScroller';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/components/useTextScale';
import { palette, pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { useReportWords } from '@/context/reportWords';
import { HOURS_STEP, steppedHours } from '@/services/outbox/draftCrew';

/** With less room than this for the name, the hours go below it. */
const NAME_WIDTH = 1.5 * target.glove;

function HoursStepper({ line, onStep }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const button = (icon, labelKey, by) => (
    <IconButton
      icon={icon}
      size="glove"
      label={t(labelKey, { name: line.workerName })}
      disabled={steppedHours(line.hours, by) === null}
      style={styles.step}
      onPress={() => onStep(by)}
    />
  );
  return (
    <Row gap="none" style={styles.stepper}>
      {button('remove', 'crew.less', -HOURS_STEP)}
      <Text variant="strong" align="center" aria-live="polite" style={styles.hours}>
        {Number.isFinite(line.hours) ? words.inHours(line.hours).hours : '?'}
      </Text>
      {button('add', 'crew.more', HOURS_STEP)}
    </Row>
  );
}

/** `crew` comes from useDraftCrew. */
export function CrewRow({ form, crew, line, onOpen }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const textScale = useTextScale();
  const { id, workerName: name, stageId, isAway } = line;
  const error = form.errorOf(`crew.${id}.hours`) ?? form.errorOf(`crew.${id}.workerName`);
  const view = useRedField(Boolean(error));
  const stage = form.stages.items.find((each) => each.id === stageId);
  const stageName = stageId ? (stage?.name ?? t('terms.stage')) : t('terms.noStage');

  if (form.locks?.lineIds.includes(id)) {
    const figure = <Text variant="strong">{words.hours(line.hours)}</Text>;
    return <RecordCard title={name} detail={t('report.costLocked')} figure={figure} />;
  }

  const day = crew.dayOf(line);
  const warnings = [
    day?.booked > 0 && t('crew.hoursElsewhere', words.inHours(day.booked)),
    day?.total > LIMITS.hoursPerEntry && t('crew.longDay', words.inHours(day.total)),
    !isAway && stageId && form.stages.data && stage?.status !== 'open' && t('crew.stageClosed'),
  ];
  return (
    <View ref={view} role="group" aria-label={name} style={[styles.card, isAway && styles.away]}>
      <Row gap="none" wrap>
        <Touchable
          role="checkbox"
          label={name}
          aria-checked={!isAway}
          style={styles.tick}
          onPress={() => crew.tick(line, Boolean(isAway))}
        >
          <Icon
            name={isAway ? 'square-outline' : 'checkbox'}
            size="large"
            tone={isAway ? 'secondary' : 'green'}
          />
        </Touchable>
        <Touchable
          label={t('crew.changeLine', { name, stage: stageName })}
          disabled={isAway}
          style={[styles.name, { flexBasis: NAME_WIDTH * textScale }]}
          onPress={onOpen}
        >
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="xs">
            <Text variant="small" tone="secondary" numberOfLines={textScale > 1 ? 2 : 1}>
              {isAway ? t('crew.away') : stageName}
            </Text>
            {!isAway && <Icon name="chevron-down" size="small" tone="secondary" />}
          </Row>
        </Touchable>
        {!isAway && <HoursStepper line={line} onStep={(by) => crew.step(line, by)} />}
      </Row>
      {Boolean(error) && (
        <Text variant="small" tone="red" role="alert" style={styles.note}>
          {error}
        </Text>
      )}
      {warnings.filter(Boolean).map((warning) => (
        <Text key={warning} variant="small" tone="amber" role="status" style={styles.note}>
          {warning}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: pastels.purple },
  away: { backgroundColor: pastels.grey },
  tick: { width: target.glove, height: target.glove, alignItems: 'center', justifyContent: 'center' },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: target.glove,
    justifyContent: 'center',
    paddingRight: space.xs,
  },
  stepper: { marginLeft: 'auto' },
  step: {
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.ink,
    backgroundColor: palette.page,
  },
  hours: { minWidth: target.normal - space.xs, ...tabularFigures },
  note: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
