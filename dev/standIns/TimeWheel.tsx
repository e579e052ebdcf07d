import type { ReactElement } from 'react';
import { colors, radius, typography } from '../../src/constants/theme';
import type { TimeWheelProps } from '../../src/device/timePicker';

export function TimeWheel({ value, onChange }: TimeWheelProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Time of day"
      defaultValue={[value.hour, value.minute].map(part => String(part).padStart(2, '0')).join(':')}
      onChange={({ target: { valueAsDate } }) => {
        if (valueAsDate)
          onChange({ hour: valueAsDate.getUTCHours(), minute: valueAsDate.getUTCMinutes() });
      }}
      style={{
        padding: 24,
        border: 0,
        borderRadius: radius.card,
        background: colors.card,
        color: colors.text,
        fontFamily: typography.display.fontFamily,
        fontSize: typography.display.fontSize,
        textAlign: 'center',
      }}
    />
  );
}
