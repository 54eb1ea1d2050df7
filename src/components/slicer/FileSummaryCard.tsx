import { Box, Layers } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Card, Icon, Stack, Stat, Text } from '@/components/common';
import { sumIfKnown } from '@/domain/numbers/exact';
import { TECH_MATERIALS } from '@/domain/pricing/defaults';
import type { ImportPreview } from '@/domain/slicer/importPreview';
import { useFormat } from '@/hooks/useFormat';
import { radius, usePalette } from '@/theme';

interface Props {
  fileName: string;
  thumbnailUri: string | null;
  isMesh: boolean;
  preview: ImportPreview;
}

export function FileSummaryCard({ fileName, thumbnailUri, isMesh, preview }: Props) {
  const { t } = useTranslation(['slicer', 'common']);
  const { raised } = usePalette();
  const format = useFormat();
  const { unit } = TECH_MATERIALS[preview.tech];
  const totalQty = sumIfKnown(preview.lines.map(line => line.qty));
  const isEstimate = preview.lines.some(line => line.isEstimate);
  return (
    <Card>
      <Text variant="heading" numberOfLines={2}>
        {fileName}
      </Text>
      <Stack row gap="lg">
        <View style={[styles.frame, { backgroundColor: raised }]}>
          {thumbnailUri === null ? (
            <Icon icon={isMesh ? Box : Layers} size={40} />
          ) : (
            <Image
              source={{ uri: thumbnailUri }}
              aria-label={t('thumbnail')}
              resizeMode="contain"
              style={styles.thumbnail}
            />
          )}
        </View>
        <Stack grow>
          <Stat
            maxVariant="title"
            label={t('printTime')}
            value={format.duration(preview.seconds)}
            testID="import-time"
          />
          <Stat
            maxVariant="title"
            label={t(isEstimate ? `estimatedQuantity.${unit}` : `quantity.${unit}`)}
            value={totalQty === null ? t('common:unknown') : format.quantity(totalQty, unit)}
            testID="import-quantity"
          />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 120,
    height: 120,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  thumbnail: { width: '100%', height: '100%' },
});
