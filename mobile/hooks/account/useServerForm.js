/** The address of the firm's server. */
import { fieldRules } from '#rules';
import { useSession } from '@/context/session';
import { allowsHttp, switchServer } from '@/services/device/serverSwitch';
import { readServerAddress } from '@/services/serverAddress';
import { useForm } from '../useForm';

const { checked, record, text } = fieldRules;

const read = (address) => readServerAddress(address, { allowsHttp: allowsHttp() });

const schema = record({
  address: checked(text(), (address) => read(address).error && { code: read(address).error }),
});

/** The server in use, or undefined when this build has none that it may talk to. */
export const useUsableServer = () => read(useSession().server).server;

export function useServerForm({ onSaved } = {}) {
  return useForm({
    schema,
    defaults: { address: useSession().server },
    async submit({ address }) {
      await switchServer(read(address).server);
      onSaved?.();
    },
  });
}
