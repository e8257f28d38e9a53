import { saveSettings } from '@/application/app';
import type { Settings } from '@/domain/settings';
import { useApp } from '../shared/hooks/useApp';
import { useAttempt } from '../shared/hooks/useAttempt';
import { useLiveState } from '../shared/hooks/useLiveState';

/** A setting as a field's `value` and `onChange`. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  return {
    value: useLiveState(({ settings }) => settings[name]),
    onChange: (value: Settings[Name]) => attempt(() => saveSettings(app, { [name]: value })),
  };
}
