/** Ticks people off the crew list, or adds a name that is not on it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS, searchKey } from '#rules';
import { Button } from '@/components/Button';
import { CheckField } from '@/components/fields/CheckField';
import { SearchField } from '@/components/fields/SearchField';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { searchIn } from '@/services/search';

/** The rest are found by typing. */
const NAMES_SHOWN = 60;

export function CrewNamesSheet({ crew, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const found = searchIn(crew.names, typed, (name) => name);
  const known = found.find((name) => searchKey(name) === searchKey(typed));

  function addTyped() {
    if (typed) crew.setHere(known ?? typed, true);
    setSearch('');
  }
  function tick(name, isHere) {
    crew.setHere(name, isHere);
    setSearch('');
  }
  // Part of a listed name is only a search, but a name that nobody has is not to be lost.
  function finish() {
    if (known || found.length === 0) addTyped();
    onClose();
  }

  return (
    <Sheet
      title={t('crew.whoWasHere')}
      onClose={onClose}
      footer={<Button size="glove" label={t('crew.done')} onPress={finish} />}
    >
      <SearchField
        size="glove"
        label={t('crew.findOrType')}
        hint={crew.names.length === 0 && t('crew.typeFirst')}
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={LIMITS.nameLength}
        value={search}
        onChange={setSearch}
        onSubmitEditing={addTyped}
      />
      <Stack gap="none">
        {found.slice(0, NAMES_SHOWN).map((name) => (
          <CheckField
            key={name}
            size="glove"
            label={name}
            value={crew.isHere(name)}
            disabled={crew.isFull && !crew.isHere(name)}
            onChange={(isHere) => tick(name, isHere)}
          />
        ))}
        {found.length > NAMES_SHOWN && <Text tone="secondary">{t('crew.findOrType')}</Text>}
      </Stack>
      {Boolean(typed) && !known && (
        <Button
          kind="outline"
          size="glove"
          icon="add"
          label={t('crew.addTyped', { name: typed })}
          disabled={crew.isFull}
          onPress={addTyped}
        />
      )}
    </Sheet>
  );
}
