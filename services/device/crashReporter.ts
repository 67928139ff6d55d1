import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';

import { InvalidValueError } from '@/services/storage/serialization';

export interface CrashReporter {
  reportError: (error: unknown) => void;
  setUserId: (userId: string | null) => void;
}

/** A library's message may quote the text that it failed on, so only our own messages are sent. */
function removeUserContent(event: Event): void {
  if (event.originalError instanceof InvalidValueError) return;
  for (const error of event.errors) error.errorMessage = '';
}

/** Without `apiKey`, nothing is reported. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: noop, setUserId: noop };

  // Bugsnag uses NetInfo, which by default polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Breadcrumbs would carry console arguments and request URLs.
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: [], onError: removeUserContent });

  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error('thrown value is not an Error')),
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
  };
}
