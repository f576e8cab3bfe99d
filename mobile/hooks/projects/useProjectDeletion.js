/** The form that deletes a project once its name is typed. The server compares the names. */
import { fieldRules } from '#rules';
import { useForm } from '../useForm';
import { useSend } from '../writes';

const schema = fieldRules.record({ confirmName: fieldRules.text() });

export function useProjectDeletion({ project, onDeleted }) {
  const send = useSend();
  return useForm({
    schema,
    defaults: { confirmName: '' },
    async submit(params) {
      await send('DELETE', `/projects/${project.id}`, undefined, params);
      onDeleted();
    },
  });
}
