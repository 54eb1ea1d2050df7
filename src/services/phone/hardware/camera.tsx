import { useEffect } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  getCameraDevice,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps } from '../../hardware';

function CameraPreview({ isActive, isTorchOn, onScan, onError }: CameraPreviewProps) {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr', 'data-matrix'],
    onCodeScanned([code]) {
      if (code?.value) {
        onScan(code.value);
      }
    },
  });

  useEffect(() => {
    if (!device) {
      onError();
    }
  }, [device, onError]);

  if (!device) {
    return null;
  }
  return (
    <VisionCamera
      device={device}
      isActive={isActive}
      torch={isTorchOn ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onError}
      enableZoomGesture
      // The default SurfaceView ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneCamera: Camera = {
  hasPermission: () => VisionCamera.getCameraPermissionStatus() === 'granted',
  requestPermission: async () => (await VisionCamera.requestCameraPermission()) === 'granted',
  openSettings: () => Linking.openSettings(),
  hasTorch() {
    const device = getCameraDevice(VisionCamera.getAvailableCameraDevices(), 'back');
    return device?.hasTorch ?? false;
  },
  Preview: CameraPreview,
};
