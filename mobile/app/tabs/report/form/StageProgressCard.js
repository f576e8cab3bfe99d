/** One stage in the report form, with buttons large enough for gloves. A finalized stage is only shown. */
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parsePercent } from '#rules';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { useRedField } from '@/components/FormScroller';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';

const STEP = 5;
const BLANK = { typed: '' };

function StepButton({ text, isMain, ...props }) {
  return (
    <Touchable style={[styles.step, isMain && styles.main]} {...props}>
      <Text
        variant={isMain ? 'subfigure' : 'strong'}
        tone={isMain ? 'onDark' : 'ink'}
        style={styles.stepText}
      >
        {text}
      </Text>
    </Touchable>
  );
}

/** `value` is a number, or `{ typed }` when unreadable. The card says what is wrong, since this box is too narrow. */
function PctInput({ label, value, onChange }) {
  const [text, setText] = useState('');
  const read = (typed) => parsePercent(typed, { decimals: 0 }).percent;
  return (
    <TextField
      size="glove"
      inputMode="numeric"
      selectTextOnFocus
      aria-label={label}
      // Rewriting "1," as "1" would turn "1,5" into 15.
      value={value.typed ?? (read(text) === value ? text : String(value))}
      onChange={(typed) => {
        setText(typed);
        onChange(read(typed) ?? { typed });
      }}
      style={styles.input}
    />
  );
}

function FinalizedCard({ name, lostPct }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card fill={lostPct === null ? 'grey' : 'orange'}>
      <Row spread>
        <Text variant="strong" tone="secondary">
          {name}
        </Text>
        <Tag icon="lock-closed" label={t('terms.finalized')} />
      </Row>
      {lostPct !== null && (
        <Text variant="small" role="status">
          {t('report.pctLost', { percent: format.percent(lostPct) })}
        </Text>
      )}
    </Card>
  );
}

/** `line` is the report's line for this stage, if it has one. With no figure to start from, one can only be typed. */
function StageProgress({ stage, line, lostPct, isLookingUp, hasError, onStep, onSet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const { name, status, startPct, isQueued } = stage;
  const view = useRedField(Boolean(hasError) && status === 'open');
  if (status === 'finalized') return <FinalizedCard name={name} lostPct={lostPct} />;

  const isChanged = Number.isFinite(line?.newPct);
  const pct = isChanged ? line.newPct : startPct;
  return (
    <Card ref={view} fill={pct === 100 ? 'green' : 'blue'} style={[styles.card, isChanged && styles.changed]}>
      <Row spread align="flex-start">
        <Text variant="strong">{name}</Text>
        <Text
          variant="strong"
          tone={isChanged ? 'green' : 'secondary'}
          style={styles.figure}
          aria-live="polite"
        >
          {words.change({ fromPct: isChanged ? startPct : null, newPct: pct })}
        </Text>
      </Row>
      <ProgressBar percent={pct ?? 0} label={name} tone={isChanged ? 'green' : 'active'} />
      <Row style={styles.controls} wrap>
        <StepButton
          text={`−${STEP}`}
          label={t('report.less', { name })}
          disabled={!pct}
          onPress={() => onStep(stage, -STEP)}
        />
        <View style={styles.typed}>
          <PctInput
            label={t('report.typedProgress', { name })}
            value={line?.newPct ?? startPct ?? BLANK}
            onChange={(typed) => onSet(stage, typed)}
          />
        </View>
        <StepButton
          isMain
          text={`+${STEP}`}
          label={t('report.more', { name })}
          disabled={pct === null || pct === 100}
          onPress={() => onStep(stage, STEP)}
        />
        <StepButton
          text={format.percent(100)}
          label={t('report.done', { name })}
          disabled={pct === 100}
          onPress={() => onSet(stage, 100)}
        />
      </Row>
      {Boolean(hasError || line?.newPct.typed) && (
        <Text variant="small" tone="red" role="alert">
          {t('report.wholePercent')}
        </Text>
      )}
      {startPct === null && (
        <Text variant="small" tone="secondary">
          {isLookingUp ? t('common.loading') : t('report.startUnknown')}
        </Text>
      )}
      {isQueued && !line && startPct !== null && (
        <Text variant="caption" tone="secondary">
          {t('report.includesQueued')}
        </Text>
      )}
    </Card>
  );
}

// The cards are most of the form, which is drawn again on each key and each fix of the GPS.
export const StageProgressCard = memo(StageProgress);

const styles = StyleSheet.create({
  card: { padding: space.md, borderWidth: 2, borderColor: palette.clear },
  changed: { borderColor: palette.green },
  figure: { flexShrink: 0, ...tabularFigures },
  controls: { rowGap: space.sm - 2, columnGap: space.sm - 2, marginTop: space.xs },
  typed: { flexGrow: 1, width: target.glove },
  input: { textAlign: 'center', marginHorizontal: -space.md },
  step: {
    flexGrow: 1,
    minWidth: target.glove,
    minHeight: target.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: palette.ink,
    backgroundColor: palette.page,
  },
  main: { flexGrow: 2, backgroundColor: palette.ink },
  stepText: { flexShrink: 0 },
});
