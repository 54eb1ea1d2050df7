import { KeyRound, MessageSquare, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '@/contexts/overlays';
import {
  LINK_PHONE_NUMBER,
  UNLINK_PHONE_NUMBER,
  type CodeSubmission,
} from '@/domain/server/signInCallables';
import { useCloud } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import type { AccountUser } from '@/store/account/accountServer';
import { Banner, Button, IconButton, ListRow, RowGroup, Section } from '../common';
import { CodeSheet } from './CodeSheet';
import { usePasskeys } from './usePasskeys';
import { useSignInMethods } from './useSignInMethods';

/** The passkeys and phone number of a verified account. */
export function LinkedSignInMethods({ user }: { user: AccountUser }) {
  const { t } = useTranslation(['signIn', 'common']);
  const cloud = useCloud();
  const format = useFormat();
  const { passkeys, canAddPasskey, hasLoadFailed, reloadPasskeys, addPasskey, deletePasskey } =
    usePasskeys(user.uid);
  const isPhoneOffered = useSignInMethods().data?.phone === true;
  // The number of an account with no e-mail address is its identity, so it cannot be removed.
  const canEditPhone = isPhoneOffered && user.email !== null;
  const [isAddingPhone, setIsAddingPhone] = useState(false);

  async function linkPhoneNumber(submission: CodeSubmission) {
    await cloud.call(LINK_PHONE_NUMBER, submission);
    await cloud.reloadUser();
    showToast({ message: t('phone.added') });
  }

  async function unlinkPhoneNumber() {
    await cloud.call(UNLINK_PHONE_NUMBER, {});
    await cloud.reloadUser();
  }

  function renderAddRow(method: 'passkey' | 'phone', onAdd: () => unknown) {
    return (
      <ListRow
        icon={method === 'passkey' ? KeyRound : MessageSquare}
        tone="quiet"
        title={t(`${method}.label`)}
        subtitle={t(`${method}.addHint`)}
        end={
          <Button
            variant="plain"
            label={t('common:add')}
            aria-label={t(`${method}.add`)}
            onPress={onAdd}
          />
        }
      />
    );
  }

  function renderRemoveButton(method: 'passkey' | 'phone', onRemove: () => Promise<void>) {
    async function handlePress() {
      const isConfirmed = await confirm({
        title: t(`${method}.removeTitle`),
        message: t('methods.removeMessage'),
        confirmLabel: t('methods.remove'),
        destructive: true,
      });
      if (isConfirmed) {
        await onRemove();
      }
    }
    return <IconButton icon={Trash2} label={t(`${method}.remove`)} onPress={handlePress} />;
  }

  if (passkeys.length === 0 && !canAddPasskey && !canEditPhone) {
    return null;
  }
  return (
    <Section title={t('methods.title')}>
      {hasLoadFailed && (
        <Banner
          tone="warning"
          message={t('passkey.loadFailed')}
          action={{ label: t('common:retry'), onPress: reloadPasskeys }}
        />
      )}
      <RowGroup>
        {passkeys.map(({ passkeyId, createdAt }) => (
          <ListRow
            key={passkeyId}
            icon={KeyRound}
            title={t('passkey.label')}
            subtitle={t('passkey.addedOn', { date: format.date(createdAt) })}
            end={renderRemoveButton('passkey', () => deletePasskey(passkeyId))}
          />
        ))}
        {canAddPasskey && renderAddRow('passkey', addPasskey)}
        {canEditPhone && user.phoneNumber !== null && (
          <ListRow
            icon={MessageSquare}
            title={t('phone.label')}
            subtitle={user.phoneNumber}
            end={renderRemoveButton('phone', unlinkPhoneNumber)}
          />
        )}
        {canEditPhone &&
          user.phoneNumber === null &&
          renderAddRow('phone', () => setIsAddingPhone(true))}
      </RowGroup>
      {isAddingPhone && (
        <CodeSheet
          title={t('phone.add')}
          channel="phone"
          onSubmit={linkPhoneNumber}
          onClose={() => setIsAddingPhone(false)}
        />
      )}
    </Section>
  );
}
