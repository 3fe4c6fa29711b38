/** Runs in a child process, because Jest's sandbox ignores changes to `process.env.TZ`. */
import { referenceCases, runReferenceCase } from './referenceCases';

process.stdout.write(
  JSON.stringify({
    utcOffsetMinutes: -new Date('2027-01-10T12:00:00Z').getTimezoneOffset(),
    results: referenceCases.map(runReferenceCase),
  }),
);
