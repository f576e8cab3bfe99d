/** Sets a project's status. Each status keeps its row, so a second tap never lands on another one. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PROJECT_STATUSES } from '#rules';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { pastels } from '@/constants/palette';
import { radius, target } from '@/constants/sizes';
import { useProjectStatus } from '@/hooks/projects/writes';

export function ProjectStatusButtons({ project }) {
  const { t } = useTranslation();
  const { setStatus, saving } = useProjectStatus(project);
  return PROJECT_STATUSES.map((status) =>
    status === project.status ? (
      <Row key={status} role="status" style={styles.current}>
        <Icon name="checkmark" />
        <Text variant="strong">{t(`projects.status.${status}`)}</Text>
      </Row>
    ) : (
      <Button
        key={status}
        kind="outline"
        label={t(`projects.mark.${status}`)}
        busy={saving === status}
        disabled={Boolean(saving)}
        onPress={() => setStatus(status)}
      />
    ),
  );
}

const styles = StyleSheet.create({
  current: {
    justifyContent: 'center',
    minHeight: target.normal,
    borderRadius: radius.pill,
    backgroundColor: pastels.blue,
  },
});
