/** The devices on which the user is signed in, each of the others with a button that ends its sign-in. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { IconButton } from '@/components/Button';
import { RecordCard } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { ReadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useSignIns } from '@/hooks/account/reads';
import { useSignInEnding } from '@/hooks/account/useSignInEnding';

function SignInCard({ signIn: { id, deviceName, lastUsedAt, current } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { endOwn, isEnding } = useSignInEnding();
  if (current) return <RecordCard fill="green" title={t('signIns.thisDevice')} detail={deviceName} />;

  const name = deviceName ?? t('signIns.unnamed');
  const end = (
    <IconButton
      icon="log-out-outline"
      tone="red"
      label={`${t('signIns.end')}: ${name}`}
      disabled={isEnding}
      onPress={() => endOwn(id, name)}
    />
  );
  const detail = t('signIns.lastUsed', { time: format.instant(lastUsedAt) });
  return <RecordCard title={name} detail={detail} figure={end} />;
}

const thisDeviceFirst = (signIns) => [...signIns].sort((one, other) => other.current - one.current);

export function SignInsSheet({ onClose }) {
  const { t } = useTranslation();
  const read = useSignIns();
  return (
    <Sheet title={t('signIns.title')} onClose={onClose}>
      <ReadState read={read}>
        {(signIns) => (
          <Stack gap="sm">
            {thisDeviceFirst(signIns).map((signIn) => (
              <SignInCard key={signIn.id} signIn={signIn} />
            ))}
          </Stack>
        )}
      </ReadState>
      <Text variant="small" tone="secondary">
        {t('signIns.lapse', { days: LIMITS.signInIdleDays })}
      </Text>
    </Sheet>
  );
}
