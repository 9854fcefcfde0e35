import { useState, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { DEV_OPTIONS, type DevSettings } from '../devSettings';

const LABELS = { account: 'Account', mode: 'Cloud', lookup: 'Book search' };

type Props = { settings: StoreApi<DevSettings>; lastSharedText: StoreApi<string> };

export function DevMenu({ settings, lastSharedText }: Props): ReactElement {
  const values = useStore(settings);
  const sharedText = useStore(lastSharedText);
  const [isInitiallyOpen] = useState(() => matchMedia('(min-width: 760px)').matches);
  return (
    <details open={isInitiallyOpen || sharedText !== ''}>
      <summary>Dev menu</summary>
      {(Object.keys(LABELS) as (keyof DevSettings)[]).map((name) => (
        <label key={name}>
          {LABELS[name]}
          <select
            name={name}
            value={values[name]}
            onChange={(event) => settings.setState({ [name]: event.target.value })}
          >
            {[...new Set([...DEV_OPTIONS[name], values[name]])].map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <p>Maya owns the sample club. Open a second tab as Tom to act as two members.</p>
      {sharedText && (
        <label>
          Sent to the share sheet
          <textarea name="sharedText" readOnly rows={6} value={sharedText} />
        </label>
      )}
    </details>
  );
}
