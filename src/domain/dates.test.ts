import { execFileSync } from 'node:child_process';

/** Jest cannot change its own time zone, so a child process evaluates `expression`. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('./src/domain/dates.ts'); console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', timeZone => {
  test('a picked date stays the same date at any time of day', () => {
    const dates = evaluateInTimeZone(
      timeZone,
      `[0, 23].map(hour => dates.convertToLocalDate(dates.replaceLocalDate(new Date(2026, 9, 15, hour, 30).toISOString(), '2026-09-28')))`,
    );
    expect(dates).toEqual(['2026-09-28', '2026-09-28']);
  });

  test('day counts are calendar days across a clock change', () => {
    const dayCounts = evaluateInTimeZone(
      timeZone,
      `[0, 23].map(hour => dates.countCalendarDays('2026-09-20', new Date(2026, 10, 9, hour, 30)))`,
    );
    expect(dayCounts).toEqual([50, 50]);
  });
});
