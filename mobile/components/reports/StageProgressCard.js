/** One stage in the report form, with buttons large enough for gloves. A finalized stage is only shown. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parsePercent } from '#rules';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { Card } from '../Card';
import { TextField } from '../fields/TextField';
import { Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const STEP = 5;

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

/** `line` is the report's line for this stage, if it has one. */
export function StageProgressCard({ stage, startPct, line, hasError, fill, onStep, onSet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const { name, status, isQueued } = stage;

  if (status === 'finalized') {
    return (
      <Card>
        <Row spread>
          <Text variant="strong" tone="secondary">
            {name}
          </Text>
          <Tag icon="lock-closed" label={t('terms.finalized')} />
        </Row>
      </Card>
    );
  }

  const isChanged = Number.isFinite(line?.newPct);
  const pct = isChanged ? line.newPct : startPct;
  return (
    <Card fill={fill} style={[styles.card, line && styles.changed]}>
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
      <ProgressBar percent={pct} label={name} tone={isChanged ? 'green' : 'active'} />
      <Row style={styles.controls} wrap>
        <StepButton
          text={`−${STEP}`}
          label={t('report.less', { name })}
          disabled={pct === 0}
          onPress={() => onStep(-STEP)}
        />
        <View style={styles.typed}>
          <TextField
            size="glove"
            inputMode="numeric"
            selectTextOnFocus
            aria-label={t('report.typedProgress', { name })}
            value={isChanged || !line ? String(pct) : line.newPct.typed}
            onChange={(typed) => onSet(parsePercent(typed, { decimals: 0 }).percent ?? { typed })}
            style={styles.input}
          />
        </View>
        <StepButton
          isMain
          text={`+${STEP}`}
          label={t('report.more', { name })}
          disabled={pct === 100}
          onPress={() => onStep(STEP)}
        />
        <StepButton
          text={format.percent(100)}
          label={t('report.done', { name })}
          disabled={pct === 100}
          onPress={() => onSet(100)}
        />
      </Row>
      {Boolean(hasError || line?.newPct.typed) && (
        <Text variant="small" tone="red" role="alert">
          {t('report.wholePercent')}
        </Text>
      )}
      {isQueued && !line && (
        <Text variant="caption" tone="secondary">
          {t('report.includesQueued')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderWidth: 2, borderColor: palette.clear },
  changed: { borderColor: palette.green },
  figure: { flexShrink: 0, ...tabularFigures },
  controls: { gap: space.sm - 2, marginTop: space.xs },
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
