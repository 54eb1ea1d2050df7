import { useState } from 'react';
import { useStore } from 'zustand';
import { biometricsState } from '../standIns/hardware/biometrics';
import { cameraState } from '../standIns/hardware/camera';
import { homeScreenState } from '../standIns/hardware/homeScreen';
import { nfcState, presentTag } from '../standIns/hardware/nfc';
import { SAMPLE_TAGS } from '../standIns/hardware/sampleTags';

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

function Select<Value extends string>({ label, options, value, onChange }: SelectProps<Value>) {
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value as Value)}
    >
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
}

function CameraControls() {
  const { isGranted, emitScan } = useStore(cameraState);
  const [text, setText] = useState('010460000001234621Ab3dE5gH7jK9m<GS>93Zx4Q');
  return (
    <fieldset>
      <legend>Camera</legend>
      <input aria-label="Code text" value={text} onChange={event => setText(event.target.value)} />
      <button disabled={!emitScan} onClick={() => emitScan?.(text.replaceAll('<GS>', '\u001d'))}>
        Show to the camera
      </button>
      <label>
        <input
          type="checkbox"
          checked={isGranted}
          onChange={event => cameraState.setState({ isGranted: event.target.checked })}
        />
        Grant the camera permission
      </label>
    </fieldset>
  );
}

function NfcControls() {
  const { status, resolveConnection } = useStore(nfcState);
  return (
    <fieldset>
      <legend>NFC: present a tag while the app waits for one</legend>
      <Select
        label="NFC status"
        options={['enabled', 'disabled', 'unsupported']}
        value={status}
        onChange={value => nfcState.setState({ status: value })}
      />
      {Object.entries(SAMPLE_TAGS).map(([name, tag]) => (
        <button key={name} disabled={!resolveConnection} onClick={() => presentTag(tag)}>
          {name}
        </button>
      ))}
    </fieldset>
  );
}

function BiometricsControls() {
  const { support } = useStore(biometricsState);
  return (
    <fieldset>
      <legend>Biometrics: the browser’s dialog accepts or refuses a fingerprint</legend>
      <Select
        label="Lock support"
        options={['supported', 'noPasscode', 'noPasscodeFallback']}
        value={support}
        onChange={value => biometricsState.setState({ support: value })}
      />
    </fieldset>
  );
}

function HomeScreenControls() {
  const { widgets, actions, emitAction } = useStore(homeScreenState);
  return (
    <>
      <fieldset>
        <legend>Quick actions</legend>
        {actions.map(({ id, title }) => (
          <button key={id} onClick={() => emitAction?.(id)}>
            {title}
          </button>
        ))}
      </fieldset>
      {widgets.map(({ title, rows, emptyText }) => {
        const lines = rows.map(row => `${row.label}: ${row.value}`);
        return (
          <fieldset key={title}>
            <legend>Widget: {title}</legend>
            {lines.length > 0 ? lines.join(' | ') : emptyText}
          </fieldset>
        );
      })}
    </>
  );
}

/** Mounted only while expanded, so that widget text does not duplicate the app's in the page. */
export function HardwareControls() {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <details onToggle={event => setExpanded(event.currentTarget.open)}>
      <summary>Hardware stand-ins</summary>
      {isExpanded && (
        <>
          <CameraControls />
          <NfcControls />
          <BiometricsControls />
          <HomeScreenControls />
        </>
      )}
    </details>
  );
}
