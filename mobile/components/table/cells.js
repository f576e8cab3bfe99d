/** What the cells of several tables hold. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export const CellText = (props) => <Text variant="small" numberOfLines={1} {...props} />;

export const FigureText = (props) => <CellText align="right" style={tabularFigures} {...props} />;

/** A Tag's props as one line with no outline, which a low row has room for. */
export const StatusCell = ({ label, icon, tone = 'secondary' }) => (
  <>
    {icon && <Icon name={icon} size="small" tone={tone} />}
    <CellText tone={tone}>{label}</CellText>
  </>
);

/** A bar and its figure, which may carry the `mark` of a note. */
export function ProgressCell({ percent, mark = '' }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <View style={styles.bar}>
        <ProgressBar label={t('terms.progress')} percent={percent} />
      </View>
      <FigureText style={styles.percent}>{format.progress(percent) + mark}</FigureText>
    </>
  );
}

/** The column of the records' day called `field`. */
export const dayColumn = (format, field) => ({
  width: 128,
  sortBy: (item) => item[field],
  text: (item) => item[field] && format.day(item[field]),
});

const styles = StyleSheet.create({
  bar: { flex: 1 },
  percent: { flexShrink: 0, minWidth: '50%', ...tabularFigures },
});
