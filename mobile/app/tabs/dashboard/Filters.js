/** The two choices that the dashboard's figures follow: which project, and which period. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIODS } from '#rules';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { PickerSheet } from '@/components/PickerSheet';
import { useProjects } from '@/hooks/reads';

const ALL = 'all';

function ProjectPicker({ project, onProject, onClose }) {
  const { t, i18n } = useTranslation();
  const { compare } = new Intl.Collator(i18n.language, { numeric: true });
  const projects = useProjects().items;
  const options = projects
    .map(({ id, name, client }) => ({ value: id, label: name, detail: client }))
    .sort((a, b) => compare(a.label, b.label));
  return (
    <PickerSheet
      searchable
      title={t('terms.project')}
      options={[{ value: ALL, label: t('dashboard.allProjects') }, ...options]}
      value={project?.id ?? ALL}
      onChange={(chosen) => onProject(projects.find(({ id }) => id === chosen) ?? null)}
      onClose={onClose}
    />
  );
}

/** Any `children` share the chips' row. */
export function Filters({ project, period, nameOf, onProject, onPeriod, children }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(null);
  const onClose = () => setPicking(null);
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      <Chip
        role="button"
        label={project?.name ?? t('dashboard.allProjects')}
        chosen={Boolean(project)}
        trailingIcon="chevron-down"
        onPress={() => setPicking('project')}
      />
      <Chip
        role="button"
        testID="period"
        label={nameOf(period)}
        trailingIcon="chevron-down"
        onPress={() => setPicking('period')}
      />
      {children}
      {picking === 'project' && <ProjectPicker project={project} onProject={onProject} onClose={onClose} />}
      {picking === 'period' && (
        <PickerSheet
          title={t('dashboard.period')}
          options={PERIODS.map((value) => ({ value, label: nameOf(value) }))}
          value={period}
          onChange={onPeriod}
          onClose={onClose}
        />
      )}
    </Row>
  );
}
