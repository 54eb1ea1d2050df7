import { ImagePlus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Card, Stack, Text } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { buildLogoDataUri } from '@/domain/branding/logo';
import { palettes, radius, space } from '@/theme';

interface Props {
  dataUri: string | null;
  onChange(dataUri: string | null): void;
}

export function LogoField({ dataUri, onChange }: Props) {
  const { t } = useTranslation('settings');
  const { logoPicker } = useServices();

  async function pickLogo() {
    const base64 = await logoPicker.pickImage();
    if (base64 !== null) {
      onChange(buildLogoDataUri(base64));
    }
  }

  if (dataUri === null) {
    return (
      <Card>
        <Button icon={ImagePlus} label={t('logo.choose')} onPress={pickLogo} />
        <Text variant="small" tone="quiet" align="center">
          {t('logo.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.preview}>
        <Image
          aria-label={t('logo.preview')}
          source={{ uri: dataUri }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
      <Stack row>
        <Button grow label={t('logo.replace')} onPress={pickLogo} />
        <Button grow label={t('logo.remove')} onPress={() => onChange(null)} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Documents are white in both themes.
  preview: {
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palettes.light.border,
    backgroundColor: palettes.light.card,
  },
  image: { height: 80 },
});
