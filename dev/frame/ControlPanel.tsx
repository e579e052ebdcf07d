import { useState, type ReactElement } from 'react';
import { CONTROL_OPTIONS, readControl, writeControl, type ControlName } from '../controls';

const CONTROL_LABELS: [ControlName, string][] = [
  ['notifications', 'Notification permission'],
  ['camera', 'Camera permission'],
  ['purchase', 'Purchase outcome'],
  ['storage', 'Storage'],
  ['textScale', 'Text size'],
];

const SCENARIO_LABELS = [
  ['empty', 'Fresh install'],
  ['sample', 'Sample cellar'],
  ['large', 'Large cellar'],
] as const;

export function ControlPanel({
  onLaunch,
}: {
  onLaunch(parameters: URLSearchParams): void;
}): ReactElement {
  const [dayOffset, setDayOffset] = useState(() => Number(readControl('dayOffset')));

  function launchApp(nextDayOffset: number, parameters: Record<string, string> = {}): void {
    setDayOffset(nextDayOffset);
    writeControl('dayOffset', String(nextDayOffset));
    onLaunch(new URLSearchParams(parameters));
  }

  return (
    <>
      <h1>Demijohn preview</h1>
      <fieldset>
        <legend>Replace the data with</legend>
        {SCENARIO_LABELS.map(([scenario, label]) => (
          <button key={scenario} onClick={() => launchApp(0, { scenario })}>
            {label}
          </button>
        ))}
      </fieldset>
      {CONTROL_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            defaultValue={readControl(name)}
            onChange={event => writeControl(name, event.target.value)}
          >
            {CONTROL_OPTIONS[name].map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <fieldset>
        <legend>Clock: {dayOffset} days ahead</legend>
        <button onClick={() => launchApp(dayOffset + 1)}>Advance a day</button>
        <button onClick={() => launchApp(dayOffset + 30)}>Advance 30 days</button>
        <button onClick={() => launchApp(0)}>Back to today</button>
      </fieldset>
    </>
  );
}
