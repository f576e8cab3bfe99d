/** The ways into an import from a list: a `button` for its empty state, an `icon` for its header, and the `sheet`. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { ImportSheet } from './ImportSheet';

export function useImportOffer({ kind, project } = {}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const control = {
    icon: 'download-outline',
    label: t(`imports.title.${kind ?? 'project'}`),
    onPress: () => setOpen(true),
  };
  return {
    button: <Button kind="outline" {...control} />,
    icon: <IconButton {...control} />,
    sheet: isOpen && <ImportSheet kind={kind} project={project} onClose={() => setOpen(false)} />,
  };
}
