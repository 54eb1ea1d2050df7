import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PasswordForm, type SignInMode } from '@/components/account/PasswordForm';
import { Screen, Segmented, Stack, Text } from '@/components/common';
import { Logo } from '@/components/shell/Logo';
import { AlternativeSignInMethods } from '@/components/signIn/AlternativeSignInMethods';
import { useAccount, useCloud } from '@/hooks/useAccount';
import { space } from '@/theme';

const MODES: readonly SignInMode[] = ['signIn', 'signUp'];

export default function SignInScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const cloud = useCloud();
  const isSignedIn = useAccount().user !== null;
  const [mode, setMode] = useState<SignInMode>('signIn');

  useEffect(() => {
    // Loads the client while the user types. A failure is reported on submit.
    cloud.connect().catch(() => undefined);
  }, [cloud]);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  return (
    <Screen>
      <Stack gap="lg" style={styles.column}>
        <Stack gap="xs" align="center">
          <Logo size={52} />
          <Text role="heading" aria-level={2} variant="title" align="center" style={styles.heading}>
            {t(`signIn.headings.${mode}`)}
          </Text>
          <Text tone="quiet" align="center">
            {t('signIn.reassurance')}
          </Text>
        </Stack>
        <Segmented<SignInMode>
          label={t('signIn.mode')}
          options={MODES.map(value => ({ value, label: t(`signIn.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <PasswordForm mode={mode} />
        <AlternativeSignInMethods />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: space.sm },
  heading: { marginTop: space.sm },
});
