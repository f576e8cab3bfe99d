/** Chooses one of the six currencies from a dropdown, and shows how an amount will look in it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { CURRENCIES, currencySymbol } from '#rules';
import { palette } from '@/constants/palette';
import { radius, space } from '@/constants/sizes';
import { tabularFigures, type } from '@/constants/type';
import { useCurrencyName } from '@/context/currencyName';
import { useFormat } from '@/context/format';
import { Card, RecordCard } from '../Card';
import { FitText } from '../FitText';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { boxStyle, Field } from './Field';

const SAMPLE_CENTS = 1_234_567;

const ArrowDown = () => <Icon name="chevron-down" tone="secondary" />;
const ArrowUp = () => <Icon name="chevron-up" tone="secondary" />;

export function CurrencySample({ currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card fill="aqua" role="status">
      <Stack gap="none">
        <Text variant="small">{t('currency.sample')}</Text>
        <FitText variant="figure" style={tabularFigures}>
          {format.cents(SAMPLE_CENTS, { currency })}
        </FitText>
      </Stack>
    </Card>
  );
}

export function CurrencyField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const nameOf = useCurrencyName();
  const [isOpen, setOpen] = useState(false);
  const label = t('currency.title');

  const renderOption = ({ item, isSelected }) => (
    <RecordCard
      role="radio"
      aria-checked={isSelected}
      label={item.label}
      title={item.label}
      fill={isSelected ? 'blue' : 'white'}
      style={styles.option}
      leading={<Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} />}
      figure={<Text tone="secondary">{currencySymbol({ locale, currency: item.value }).symbol}</Text>}
      onPress={() => {
        setOpen(false);
        onChange(item.value);
      }}
    />
  );

  return (
    <Stack>
      <Field label={label} error={error} hint={t('currency.becomesFinal')}>
        <DropDownPicker
          open={isOpen}
          setOpen={setOpen}
          value={value}
          items={CURRENCIES.map((currency) => ({ value: currency, label: nameOf(currency) }))}
          placeholder={t('common.choose')}
          props={{
            accessibilityRole: 'button',
            'aria-label': value ? `${label}: ${nameOf(value)}` : label,
            'aria-expanded': isOpen,
          }}
          listMode="SCROLLVIEW"
          dropDownDirection="BOTTOM"
          maxHeight={null}
          disableBorderRadius={false}
          renderListItem={renderOption}
          ArrowDownIconComponent={ArrowDown}
          ArrowUpIconComponent={ArrowUp}
          style={boxStyle({ error, isFocused: isOpen })}
          textStyle={styles.text}
          dropDownContainerStyle={styles.list}
        />
      </Field>
      {Boolean(value) && <CurrencySample currency={value} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { ...type.body, color: palette.ink },
  // In the flow of the page: Android gives no touches to a list that hangs outside its parent.
  list: {
    position: 'relative',
    top: 0,
    marginTop: space.xs,
    borderRadius: radius.field,
    borderColor: palette.fieldBorder,
  },
  option: { borderRadius: 0, borderWidth: 0, paddingVertical: space.md },
});
