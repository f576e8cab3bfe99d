/** The company's field workers, and which of them are assigned to a project. A tick is saved at once. */
import { useRef, useState } from 'react';
import { can } from '#rules';
import { useProjects } from '../reads';
import { useMembers } from '../team/reads';
import { useBusyTask, useWrites } from '../writes';
import { PROJECTS } from './writes';

export function useProjectTeam(project) {
  const read = useMembers();
  const projects = useProjects();
  const writes = useWrites(PROJECTS);
  const { run } = useBusyTask();
  const [unsaved, setUnsaved] = useState([]);
  const saving = useRef(Promise.resolve());

  const isAssigned = (userId) =>
    unsaved.findLast((tick) => tick.userId === userId)?.assigned ?? project.assignedUserIds.includes(userId);

  // The list is sent whole, so each tick starts from the server's: a colleague may have changed it.
  async function save({ userId, assigned }) {
    const others = (await writes.read(project.id)).assignedUserIds.filter((id) => id !== userId);
    await writes.edit(project.id, { assignedUserIds: assigned ? [...others, userId] : others });
    await projects.refetch();
  }

  async function toggle(userId) {
    const tick = { userId, assigned: !isAssigned(userId) };
    setUnsaved((ticks) => [...ticks, tick]);
    saving.current = saving.current.then(() => run(() => save(tick)));
    await saving.current;
    setUnsaved((ticks) => ticks.filter((each) => each !== tick));
  }

  const workers = read.items
    .filter((member) => !can(member.role, 'seeAllProjects'))
    .map((member) => ({ ...member, isAssigned: isAssigned(member.userId) }));
  return { read, workers, toggle };
}
