/** The two ways into a company: founding one, and joining one with an invite code. */
import { useQueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { companySchema, currencyOfRegion, inviteAcceptSchema } from '#rules';
import { useSession } from '@/context/session';
import { useForm } from '../useForm';
import { forgetLinkedInvite, takeAgreement, useLinkedCode } from './linkedInvite';
import { JOIN_PATHS } from './writes';

let hasJustJoined = false;

/** True once after an invite was accepted. */
export function takeJustJoined() {
  const taken = hasJustJoined;
  hasJustJoined = false;
  return taken;
}

/** Reads the user again whatever the outcome, since an earlier try may have arrived and its answer not. */
function useJoin(path, { byInvite = false } = {}) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return async (body) => {
    try {
      await api.post(path, body);
      hasJustJoined = byInvite;
      forgetLinkedInvite();
      await queryClient.invalidateQueries();
    } catch (error) {
      queryClient.invalidateQueries();
      throw error;
    }
  };
}

export function useCompanyForm() {
  const join = useJoin(JOIN_PATHS.founding);
  const { i18n } = useTranslation();
  const [{ regionCode }] = useLocales();
  return useForm({
    schema: companySchema,
    defaults: { name: '', currency: currencyOfRegion(regionCode), employerTaxPct: 0 },
    submit: (body) => join({ ...body, language: i18n.language }),
  });
}

export function useInviteForm() {
  const join = useJoin(JOIN_PATHS.invite, { byInvite: true });
  const form = useForm({
    schema: inviteAcceptSchema,
    defaults: { code: useLinkedCode() ?? '' },
    submit: join,
  });
  const joinIfAgreed = useEffectEvent(() => takeAgreement() && form.submit());

  useEffect(() => {
    joinIfAgreed();
  }, []);
  return form;
}
