import {runInThisContext} from 'node:vm';

/** Runs `callback` with the local time zone set to the IANA name `timeZone`. */
export async function runInTimeZone<Result>(
  timeZone: string,
  callback: () => Result | Promise<Result>,
): Promise<Result> {
  // Jest gives tests a copy of `process.env`. Only a write to the original changes the time zone.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    return await callback();
  } finally {
    if (originalTimeZone === undefined) {
      delete environment.TZ;
    } else {
      environment.TZ = originalTimeZone;
    }
  }
}
