import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '@/theme';

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator size={32} aria-label={t('loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
});
