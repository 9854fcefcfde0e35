import { execFileSync } from 'node:child_process';
import path from 'node:path';

const MODULE_PATH = path.resolve(__dirname, '../../../src/domain/formatDates.ts');

/** Evaluates `expression` in a child process, because Jest's time zone is fixed. */
function evaluateInZone(timeZone: string, expression: string) {
  const script = `const dates = require(${JSON.stringify(MODULE_PATH)}); ${expression}`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone, LC_ALL: 'en_US.UTF-8', FORCE_COLOR: '0' },
  });
  return output.trim().replace(/\u202f/g, ' ');
}

describe('dates across time zones', () => {
  it.each(['00:30', '23:30'])(
    'show a finish date entered on 4 March at %s in Chicago as 4 March in Los Angeles',
    (time) => {
      const finishedOn = evaluateInZone(
        'America/Chicago',
        `dates.toCalendarDate(Date.parse('2026-03-04T${time}'))`,
      );
      expect(
        evaluateInZone(
          'America/Los_Angeles',
          `dates.formatDay(dates.parseCalendarDate('${finishedOn}'), 0)`,
        ),
      ).toBe('Mar 4, 2026');
    },
  );

  it('show a meeting at 10:30 in Berlin on 25 March 2022 at 05:30 in New York', () => {
    const startsAt = evaluateInZone('Europe/Berlin', "Date.parse('2022-03-25T10:30')");
    const expression = `dates.formatDateTime(${startsAt}, ${startsAt})`;
    expect(evaluateInZone('Europe/Berlin', expression)).toBe('Fri, Mar 25 · 10:30 AM');
    expect(evaluateInZone('America/New_York', expression)).toBe('Fri, Mar 25 · 5:30 AM');
  });
});
