import './panel.css';
import type { DevHandle } from '../browser/handle';
import { CloudControls } from './CloudControls';
import { HardwareControls } from './HardwareControls';
import { OfficeControls } from './OfficeControls';
import { TeamControls } from './TeamControls';

/** Sits below the app and takes room from it, so it never covers a screen. */
export function DevPanel(handle: DevHandle) {
  return (
    <details>
      <summary>Dev panel</summary>
      <fieldset>
        <legend>Replace the local workshop with made-up data</legend>
        <button onClick={() => handle.load('sample')}>Sample workshop</button>
        <button onClick={() => handle.load('large')}>Large workshop</button>
        <button onClick={handle.wipe}>Empty workshop</button>
      </fieldset>
      <CloudControls {...handle} />
      <TeamControls />
      <OfficeControls />
      <HardwareControls />
    </details>
  );
}
