import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import { errorText } from '@/i18n/errorText';
import { parsePreference, type Preference } from '@/store/preferences';

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useApp();
  const text = useStore(preferences.texts, texts => texts[preference.key]);
  const value = useMemo(() => parsePreference(preference, text), [preference, text]);
  const set = useCallback(
    (next: Value) => {
      preferences
        .set(preference, next)
        .catch(error => showToast({ tone: 'danger', message: errorText(error) }));
    },
    [preferences, preference],
  );
  return [value, set];
}
