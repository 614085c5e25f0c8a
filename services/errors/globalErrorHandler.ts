import type { CrashReporter } from '@/types/Services';

import { redactError } from './redactError';

/** Handles uncaught errors. React reports render errors elsewhere: see `RedactingErrorBoundary`. */
export function installGlobalErrorHandler(crashReporter: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    crashReporter.record(error);
    defaultHandler(redactError(error), isFatal);
  });
}
