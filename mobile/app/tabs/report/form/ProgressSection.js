/** The form's stages: those under way and the next one, with the rest a tap away, and then a search if there are many. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SearchField } from '@/components/fields/SearchField';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useStableCallback } from '@/hooks/useStableCallback';
import { searchIn } from '@/services/search';
import { StageProgressCard } from './StageProgressCard';

const MOST_UNDER_WAY = 5;
const MORE_SHOWN = 20;
const SEARCH_FROM = 12;

/** By where the stage stood before this report, so that no card moves under the thumb. */
function rankOf({ status, startPct }) {
  if (status === 'finalized') return 3;
  if (startPct === 100) return 2;
  return startPct === 0 ? 1 : 0;
}

/** Those under way and the first that is not begun. A site whose stages are all done shows one of them. */
function firstShownOf(stages) {
  const [underWay, notBegun] = [0, 1].map((rank) => stages.filter((stage) => rankOf(stage) === rank));
  const current = [...underWay.slice(0, MOST_UNDER_WAY), ...notBegun.slice(0, 1)];
  return current.length > 0 ? current : stages.slice(0, 1);
}

export function ProgressSection({ form }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [room, setRoom] = useState(0);
  const { stages, draft, progress } = form;
  // The next report starts with the short list. A new `key` would do that too, but build every card again.
  const [draftId, setDraftId] = useState(draft.id);
  if (draftId !== draft.id) {
    setDraftId(draft.id);
    setSearch('');
    setRoom(0);
  }
  const step = useStableCallback(form.stepProgress);
  const set = useStableCallback(form.setProgress);
  const errorOf = (stage) => form.errorOf(`progress.${stage.id}.newPct`);
  // A figure that was typed before the stage was finalized.
  const lostPctOf = ({ id, status }) => {
    const { newPct } = draft.progress[id] ?? {};
    return status === 'finalized' && Number.isFinite(newPct) && newPct !== progress[id]?.newPct
      ? newPct
      : null;
  };

  const matches = new Set(searchIn(stages.items, search, ({ name }) => name));
  // No search may hide a box that is red.
  const found = stages.items
    .filter((stage) => matches.has(stage) || errorOf(stage))
    .sort((a, b) => rankOf(a) - rankOf(b));
  const first = room === 0 ? firstShownOf(found) : found.slice(0, room);
  const shown = found.filter((stage) => first.includes(stage) || draft.progress[stage.id]);
  const hidden = found.length - shown.length;

  function renderStages() {
    if (shown.length === 0) {
      return <Text tone="secondary">{search ? t('common.noMatches') : t('report.noStages')}</Text>;
    }
    return shown.map((stage) => (
      <StageProgressCard
        key={stage.id}
        stage={stage}
        line={progress[stage.id]}
        lostPct={lostPctOf(stage)}
        isLookingUp={stage.startPct === null && stages.isLookingUp}
        hasError={errorOf(stage)}
        onStep={step}
        onSet={set}
      />
    ));
  }

  return (
    <Section title={t('terms.progress')}>
      {room > 0 && stages.items.length >= SEARCH_FROM && (
        <SearchField size="glove" label={t('report.findStage')} value={search} onChange={setSearch} />
      )}
      {!stages.data && stages.error?.kind === 'offline' ? (
        <Notice kind="warning" icon="cloud-offline" text={t('report.stagesNotOnDevice')} />
      ) : (
        <ReadState read={stages}>{renderStages}</ReadState>
      )}
      {hidden > 0 && (
        <Button
          kind="outline"
          size="glove"
          label={t('report.moreStages', { number: hidden })}
          onPress={() => setRoom(room + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
