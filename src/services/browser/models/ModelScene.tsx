import { Canvas } from '@react-three/fiber';
import { useEffect } from 'react';
import { DoubleSide } from 'three';
import WebGL from 'three/addons/capabilities/WebGL.js';
import { getCenter, getSize } from '@/domain/mesh/mesh';
import type { ModelCanvasProps } from '../../models';
import { FIELD_OF_VIEW_DEGREES, OrbitCamera } from './OrbitCamera';

const CAMERA = { fov: FIELD_OF_VIEW_DEGREES, near: 0.05, far: 40 };
const GRID = { size: 2.4, divisionCount: 12, gap: 0.003 };
/** Turns the printer's Z axis into three's Y axis, which points up. */
const Z_UP_ROTATION = -Math.PI / 2;

const isWebGlAvailable = WebGL.isWebGL2Available();

/** Renders in a DOM: the browser's page, or the phone's WebView. */
export default function ModelScene({ buffers, options, onError }: ModelCanvasProps) {
  const { bounds, colors, zoom, resetCount } = options;
  useEffect(() => {
    if (!isWebGlAvailable) {
      onError();
    }
  }, [onError]);
  if (!isWebGlAvailable) {
    return null;
  }

  const size = getSize(bounds);
  const [centerX, centerY, centerZ] = getCenter(bounds);
  const unitRadiusScale = 2 / Math.hypot(...size);
  const plateHeight = (-size[2] / 2) * unitRadiusScale - GRID.gap;
  return (
    <Canvas flat frameloop="demand" camera={CAMERA}>
      <color attach="background" args={[colors.background]} />
      <ambientLight intensity={0.7} />
      <OrbitCamera zoom={zoom} resetCount={resetCount} />
      <gridHelper
        args={[GRID.size, GRID.divisionCount, colors.grid, colors.grid]}
        position-y={plateHeight}
      />
      <group rotation-x={Z_UP_ROTATION} scale={unitRadiusScale}>
        {buffers.map((positions, index) => (
          <mesh key={index} position={[-centerX, -centerY, -centerZ]}>
            <bufferGeometry>
              <bufferAttribute attach="attributes-position" args={[positions, 3]} />
            </bufferGeometry>
            <meshPhongMaterial color={colors.model} side={DoubleSide} flatShading />
          </mesh>
        ))}
      </group>
    </Canvas>
  );
}
