import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Device } from './device';
import { readValues } from './storage/values';

/** A choice that belongs to this device, and is neither synced nor backed up. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  fallback: Value;
}

const PREFIX = 'preference/';

export function parsePreference<Value>(
  { schema, fallback }: Preference<Value>,
  text: string | null | undefined,
): Value {
  try {
    return text ? schema.parse(JSON.parse(text)) : fallback;
  } catch {
    return fallback;
  }
}

export class Preferences {
  /** Stored texts by preference key. */
  readonly texts = createStore<Record<string, string | null>>(() => ({}));

  private constructor(private readonly device: Device) {}

  static async open(device: Device): Promise<Preferences> {
    const keys = (await device.storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
    const stored = Object.entries(await readValues(device.storage, keys));
    const preferences = new Preferences(device);
    preferences.texts.setState(
      Object.fromEntries(stored.map(([key, text]) => [key.slice(PREFIX.length), text])),
    );
    return preferences;
  }

  get<Value>(preference: Preference<Value>): Value {
    return parsePreference(preference, this.texts.getState()[preference.key]);
  }

  /** Takes effect at once, and resolves when it is stored. */
  set<Value>({ key }: Preference<Value>, value: Value): Promise<void> {
    const text = JSON.stringify(value);
    this.texts.setState({ [key]: text });
    return this.device.storage.setMany({ [PREFIX + key]: text });
  }
}
