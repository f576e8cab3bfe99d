/** A supplier's or worker's name, with earlier ones to tap. `onPick` gets the remembered `{ name, hourlyRate? }`. */
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { Row, Stack } from '@/components/Layout';
import { useRememberedNames } from '@/hooks/costs/reads';

/** `taken` lists names that are not to be offered. */
export function NameField({ list, taken = [], onPick, onChange, ...props }) {
  const [isTyping, setTyping] = useState(false);
  const isOffering = isTyping || !props.value;
  const remembered = useRememberedNames(list, props.value ?? '', isOffering);
  const offered = isOffering ? remembered.filter(({ name }) => !taken.includes(name)) : [];

  function type(text) {
    setTyping(true);
    onChange(text);
  }

  function pick(entry) {
    setTyping(false);
    onChange(entry.name);
    onPick?.(entry);
  }

  return (
    <Stack gap="sm">
      <TextField autoCapitalize="words" autoCorrect={false} autoComplete="off" onChange={type} {...props} />
      {offered.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Row>
            {offered.map((entry) => (
              <Chip
                key={entry.name}
                role="button"
                icon="time-outline"
                label={entry.name}
                onPress={() => pick(entry)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
