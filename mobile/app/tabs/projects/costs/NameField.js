/** A supplier's or worker's name, with earlier ones to tap. `onPick` gets the remembered `{ name, hourlyRate?, dayRate? }`. */
import uniqBy from 'lodash/uniqBy.js';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { searchKey } from '#rules';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { Row, Stack } from '@/components/Layout';
import { useRememberedNames } from '@/hooks/costs/reads';
import { searchIn } from '@/services/search';

const MOST_LISTED = 30;

/** The `listed` are offered too, after those in recent use, and the names that are `taken` are not. */
export function NameField({ list, listed = [], taken = [], onPick, onChange, ...props }) {
  const [isTyping, setTyping] = useState(false);
  const isOffering = isTyping || !props.value;
  const remembered = useRememberedNames(list, props.value ?? '', isOffering);
  const matching = searchIn(listed, props.value ?? '', ({ name }) => name).slice(0, MOST_LISTED);
  const known = uniqBy([...remembered, ...matching], ({ name }) => searchKey(name));
  const offered = isOffering ? known.filter(({ name }) => !taken.includes(name)) : [];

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
