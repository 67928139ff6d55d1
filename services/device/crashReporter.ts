import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';

import { InvalidValueError } from '@/services/storage/serialization';

export interface CrashReporter {
  reportError: (error: unknown) => void;
  setUserId: (userId: string | null) => void;
}

const DISABLED_REPORTER: CrashReporter = { reportError: noop, setUserId: noop };

// Bugsnag copies a thrown value or a `cause` that is not an Error into these metadata sections.
const THROWN_VALUE_SECTIONS = [
  'error cause',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

/** A library's message may quote the text that it failed on, so only our own messages are sent. */
function removeUserContent(event: Event): void {
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  if (event.originalError instanceof InvalidValueError) return;

  for (const error of event.errors) {
    // The stack text starts with the message, so a line such as "at home 21:30" parses as a frame.
    error.stacktrace = error.stacktrace.filter(({ file }) => !error.errorMessage.includes(file));
    error.errorMessage = '';
  }
}

function startBugsnag(apiKey: string): CrashReporter {
  // Bugsnag uses NetInfo, which by default polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    // Breadcrumbs would carry console arguments and request URLs.
    enabledBreadcrumbTypes: [],
    // Session tracking would report every launch, and the privacy page promises no analytics.
    autoTrackSessions: false,
    onError: removeUserContent,
  });

  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error('thrown value is not an Error')),
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
  };
}

/** Without `apiKey`, nothing is reported. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_REPORTER;
  try {
    return startBugsnag(apiKey);
  } catch {
    // Bugsnag reads the keychain as it starts, and the journal must open even if that fails.
    return DISABLED_REPORTER;
  }
}
