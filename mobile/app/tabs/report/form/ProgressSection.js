/** The form's stages: those under way first, a few at a time, with a search when there are many. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SearchField } from '@/components/fields/SearchField';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/States';
import { Text } from '@/components/Text';
import { pastelAt } from '@/constants/palette';
import { searchIn } from '@/services/search';
import { StageProgressCard } from './StageProgressCard';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;
const SEARCH_FROM = 12;

/** By where the stage stood before this report, so that no card moves under the thumb. */
function rankOf({ status, startPct }) {
  if (status === 'finalized') return 3;
  if (startPct === 100) return 2;
  return startPct === 0 ? 1 : 0;
}

export function ProgressSection({ form }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [room, setRoom] = useState(FIRST_SHOWN);
  const { stages, draft, progress } = form;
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
  const shown = found.filter((stage, index) => index < room || draft.progress[stage.id]);
  const hidden = found.length - shown.length;

  function renderStages() {
    if (shown.length === 0) {
      return <Text tone="secondary">{search ? t('common.noMatches') : t('report.noStages')}</Text>;
    }
    return shown.map((stage, index) => (
      <StageProgressCard
        key={stage.id}
        stage={stage}
        fill={pastelAt(index)}
        line={progress[stage.id]}
        lostPct={lostPctOf(stage)}
        isLookingUp={stages.isLookingUp}
        hasError={errorOf(stage)}
        onStep={(by) => form.stepProgress(stage, by)}
        onSet={(pct) => form.setProgress(stage, pct)}
      />
    ));
  }

  return (
    <Section title={t('terms.progress')}>
      {stages.items.length >= SEARCH_FROM && (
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
