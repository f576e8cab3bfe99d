/** The forms for the firm's and a project's terms. A rate that is left blank is none. */
import pick from 'lodash/pick.js';
import { companyChangesSchema, FIRM_TERMS, PROJECT_TERMS, projectChangesSchema } from '#rules';
import { useSession } from '@/context/session';
import { useAccountWrites } from '../account/writes';
import { PROJECTS } from '../projects/writes';
import { useForm } from '../useForm';
import { useRecordForm } from '../useRecordForm';

const takingBlank = (schema, rate) => schema.shape({ [rate]: schema.fields[rate].nullable() });
const FIRM_SCHEMA = takingBlank(companyChangesSchema, 'vatPct');
const PROJECT_SCHEMA = takingBlank(projectChangesSchema, 'retentionPct');

export function useFirmTermsForm(onSaved) {
  const { company } = useSession();
  const { changeCompany } = useAccountWrites();
  return useForm({
    schema: FIRM_SCHEMA,
    defaults: pick(company, Object.keys(FIRM_TERMS)),
    submit: async (body) => onSaved(await changeCompany({ ...body, vatPct: body.vatPct ?? 0 })),
  });
}

export const useProjectTermsForm = (project, onSaved) =>
  useRecordForm({
    resource: PROJECTS,
    record: project,
    schema: PROJECT_SCHEMA,
    defaults: pick(project, 'client', ...Object.keys(PROJECT_TERMS)),
    prepare: (body) => ({ ...body, retentionPct: body.retentionPct ?? 0 }),
    onSaved,
  });
