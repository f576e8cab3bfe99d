/** One entry of the log: who did what and when, each value before and after, and what it did to the totals. */
import { Card, Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLogWords } from '@/hooks/log/useLogWords';

export function LogEntryCard({ entry, withProject }) {
  const { title, about, changes, effects, when } = useLogWords(entry);
  const projectName = withProject && entry.recordType !== 'project' && entry.projectName;
  const detail = [projectName, ...about].filter(Boolean).join(' · ');
  return (
    <Card fill={entry.action === 'deleted' ? 'orange' : 'blue'}>
      <Stack gap="none">
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </Stack>
      {changes.map((sentence, index) => (
        <Text key={index} variant="small" numberOfLines={6}>
          {sentence}
        </Text>
      ))}
      {effects.length > 0 && (
        <Stack gap="none">
          {effects.map(({ label, figure }) => (
            <Fact key={label} label={label}>
              {figure}
            </Fact>
          ))}
        </Stack>
      )}
      <Text variant="caption" tone="secondary">
        {when}
      </Text>
    </Card>
  );
}
