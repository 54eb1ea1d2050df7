import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useRef } from 'react';
import { MathUtils, Vector3, type DirectionalLight } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import type { SceneOptions } from '../../models';

export const FIELD_OF_VIEW_DEGREES = 30;

const FIT_MARGIN = 1.1;
/** The distance at which a sphere of radius 1 fits the height of the canvas. */
const FIT_DISTANCE = FIT_MARGIN / Math.sin(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
const INITIAL_POSITION = new Vector3(0.6, 0.6, 1).setLength(FIT_DISTANCE);
/** Relative to the camera, so that every side of the model is lit when it is viewed. */
const LIGHT_DIRECTION = new Vector3(-0.6, 0.7, 0.6);

/** Orbits a model that is centered on the origin and has a radius of 1. */
export function OrbitCamera({ zoom, resetCount }: Pick<SceneOptions, 'zoom' | 'resetCount'>) {
  const { camera, gl, size, invalidate } = useThree();
  const light = useRef<DirectionalLight>(null);

  useEffect(() => {
    camera.position.copy(INITIAL_POSITION);
    const controls = new OrbitControls(camera, gl.domElement);
    controls.minDistance = FIT_DISTANCE / 4;
    controls.maxDistance = FIT_DISTANCE * 4;
    controls.addEventListener('change', () => invalidate());
    invalidate();
    return () => controls.dispose();
  }, [camera, gl, invalidate, resetCount]);

  useEffect(() => {
    // The field of view is vertical, so a portrait canvas must zoom out to fit the width.
    camera.zoom = zoom * Math.min(1, size.width / size.height);
    camera.updateProjectionMatrix();
    invalidate();
  }, [camera, invalidate, size, zoom]);

  useFrame(() => {
    light.current?.position.copy(LIGHT_DIRECTION).applyQuaternion(camera.quaternion);
  });

  return <directionalLight ref={light} intensity={2.7} />;
}
