/** The projects that the list shows: active ones first, archived ones only when asked for or searched for. */
import { useMemo, useState } from 'react';
import { PROJECT_STATUSES } from '#rules';
import { useFormat } from '@/context/format';
import { searchIn } from '@/services/search';
import { useProjects } from '../reads';

const isArchived = (project) => project.status === 'archived';
const rankOf = (project) => PROJECT_STATUSES.indexOf(project.status);
const wordsOf = ({ name, client, siteAddress }) => `${name} ${client} ${siteAddress}`;

export function useProjectList() {
  const read = useProjects();
  const { locale } = useFormat();
  const [search, setSearch] = useState('');
  const [showsArchive, setShowsArchive] = useState(false);

  const sorted = useMemo(() => {
    const { compare } = new Intl.Collator(locale, { numeric: true });
    return [...read.items].sort((a, b) => rankOf(a) - rankOf(b) || compare(a.name, b.name));
  }, [read.items, locale]);

  const archivedCount = sorted.filter(isArchived).length;
  // The chip goes with the last archived project, and must not come back chosen with the next.
  if (showsArchive && archivedCount === 0) setShowsArchive(false);
  const isSearching = search.trim() !== '';
  const items = isSearching
    ? searchIn(sorted, search, wordsOf)
    : sorted.filter((project) => isArchived(project) === showsArchive);

  return {
    read,
    items,
    search,
    setSearch,
    isSearching,
    archivedCount,
    showsArchive,
    toggleArchive: () => setShowsArchive(!showsArchive),
    clearFilters() {
      setSearch('');
      setShowsArchive(false);
    },
  };
}
