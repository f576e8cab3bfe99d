/** The form that deletes a project once its name is typed. The server compares the names. */
import { fieldRules } from '#rules';
import { useForm } from '../useForm';
import { useWrites } from '../writes';
import { PROJECTS } from './writes';

const schema = fieldRules.record({ confirmName: fieldRules.text() });

export function useProjectDeletion({ project, onDeleted }) {
  const projects = useWrites(PROJECTS);
  return useForm({
    schema,
    defaults: { confirmName: '' },
    async submit(params) {
      await projects.remove(project.id, params);
      onDeleted();
    },
  });
}
