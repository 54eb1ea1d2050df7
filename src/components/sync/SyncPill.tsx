import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { radius, space, usePalette } from '@/theme';
import { Text, Touchable } from '../common';
import { SYNC_APPEARANCE } from './syncAppearance';

export function SyncPill() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { tones } = usePalette();
  const summary = useSyncSummary();
  if (!summary) {
    return null;
  }
  const { state, unsentCount, refusedCount } = summary;
  const showsRefusals = state === 'synced' && refusedCount > 0;
  const tone = showsRefusals ? 'danger' : SYNC_APPEARANCE[state].tone;
  const label = showsRefusals
    ? t('pill.refused', { count: refusedCount })
    : t(`pill.${state}`, { count: unsentCount });
  return (
    <Touchable
      aria-label={t('pill.label', { status: label })}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        <View style={[styles.dot, { backgroundColor: tones[tone].ink }]} />
        <Text variant="caps" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
