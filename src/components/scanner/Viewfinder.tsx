import { useIsFocused } from '@react-navigation/native';
import { CameraOff, Flashlight, FlashlightOff } from 'lucide-react-native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState, IconButton } from '@/components/common';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Camera } from '@/services/hardware';
import { radius, space, usePalette } from '@/theme';

const GUIDE_SIZE = 200;
const GUIDE_CORNERS =
  'M2 44V18A16 16 0 0 1 18 2h26M156 2h26a16 16 0 0 1 16 16v26M198 156v26a16 16 0 0 1-16 16h-26M44 198H18a16 16 0 0 1-16-16v-26';

export function Viewfinder({ camera, onScan }: { camera: Camera; onScan(text: string): void }) {
  const { t } = useTranslation(['scanner', 'common']);
  const { accent, border } = usePalette();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasError, setHasError] = useState(false);
  const handleError = useCallback(() => setHasError(true), []);

  if (hasError) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('cameraError.title')}
        message={t('cameraError.message')}
        action={{ label: t('common:retry'), onPress: () => setHasError(false) }}
      />
    );
  }
  return (
    <View style={[styles.frame, { borderColor: border }]}>
      <camera.Preview
        isActive={isFocused && isAppActive}
        isTorchOn={isTorchOn}
        onScan={onScan}
        onError={handleError}
      />
      <View aria-hidden style={styles.guide}>
        <Svg width={GUIDE_SIZE} height={GUIDE_SIZE}>
          <Path
            d={GUIDE_CORNERS}
            fill="none"
            stroke={accent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {camera.hasTorch() && (
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={t(isTorchOn ? 'torch.off' : 'torch.on')}
            variant={isTorchOn ? 'primary' : 'raised'}
            onPress={() => setTorchOn(!isTorchOn)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: GUIDE_SIZE + 2 * space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
  guide: { pointerEvents: 'none' },
  torch: { position: 'absolute', right: space.md, bottom: space.md },
});
