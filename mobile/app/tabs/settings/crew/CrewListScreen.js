/** The crew list, under the names whose hours are waiting for a rate. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchKey } from '#rules';
import { RecordCard } from '@/components/Card';
import { SearchField } from '@/components/fields/SearchField';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { pastelAt } from '@/constants/palette';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { useCrewList, useUnpricedNames } from '@/hooks/crew/reads';
import { searchIn } from '@/services/search';
import { CrewMemberSheet } from './CrewMemberSheet';

const SEARCH_FROM = 12;

/** Each is `{ id, name, member?, waiting? }`. */
function entriesOf(members, unpriced) {
  const entries = new Map(
    unpriced.map((waiting) => [searchKey(waiting.name), { waiting, name: waiting.name }]),
  );
  for (const member of members) {
    const key = searchKey(member.name);
    entries.set(key, { ...entries.get(key), member, name: member.name });
  }
  return [...entries].map(([id, entry]) => ({ id, ...entry }));
}

function Rate({ hourlyRate, dayRate }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!hourlyRate && !dayRate) return <Tag icon="warning" tone="amber" label={t('crew.noRate')} />;
  return (
    <Text variant="label">
      {t(dayRate ? 'crew.perDay' : 'crew.perHour', { rate: format.amount(dayRate ?? hourlyRate) })}
    </Text>
  );
}

export function CrewListScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const read = useCrewList();
  const entries = entriesOf(read.items, useUnpricedNames().items);
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState(null);

  const renderCard = ({ name, member, waiting }, index) => (
    <RecordCard
      fill={waiting ? 'orange' : pastelAt(index)}
      title={name}
      detail={
        waiting && t('crew.waiting', { ...words.inHours(waiting.hours), day: format.day(waiting.since) })
      }
      figure={<Rate {...member} />}
      onPress={() => setOpen({ member, waiting })}
    />
  );
  const add = () => setOpen({});
  const empty = {
    icon: 'people-outline',
    text: t('crew.listEmpty'),
    actionLabel: t('crew.addName'),
    onAction: add,
  };
  return (
    <Screen title={t('crew.list')} onBack={navigation.goBack}>
      <List
        read={read}
        items={searchIn(entries, search, ({ name }) => name)}
        header={
          (entries.length >= SEARCH_FROM || Boolean(search)) && (
            <SearchField value={search} onChange={setSearch} />
          )
        }
        renderCard={renderCard}
        add={{ label: t('crew.addName'), onPress: add }}
        empty={search ? { text: t('common.noMatches') } : empty}
      />
      {open && <CrewMemberSheet {...open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
