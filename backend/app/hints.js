/** Who hears that a write has changed something. A hint goes out once the write is committed. */
import { assignedUserIds } from './access/projects.js';
import { rooms } from './rooms.js';

/** For money and other matters that field workers are not told of. */
export function hintManagers(call, projectId) {
  call.afterCommit(() => call.live.hint(rooms.managers(call.company.id), projectId));
}

/** For a change that the project's workers can see too. */
export async function hintProject(call, projectId, alsoUserIds = []) {
  const userIds = [...(await assignedUserIds(call.db, projectId)), ...alsoUserIds];
  const audience = [rooms.managers(call.company.id), ...userIds.map(rooms.user)];
  call.afterCommit(() => call.live.hint(audience, projectId));
}

export function hintCompany(call) {
  call.afterCommit(() => call.live.hint(rooms.company(call.company.id)));
}
