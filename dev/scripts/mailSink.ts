import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnFreePort } from './processes';

export interface CapturedMail {
  recipient: string | undefined;
  subject: string | undefined;
  link: string | undefined;
}

interface MailSink {
  port: number;
  stop: () => Promise<void>;
}

/** A local SMTP server that delivers nothing and hands each message to `onMail`. */
export async function startMailSink(onMail: (mail: CapturedMail) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        const link = text?.match(/https?:\/\/\S+/)?.[0];
        onMail({ recipient: session.envelope.rcptTo[0]?.address, subject, link });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-delivery resets its connection, which must not end this process.
  smtpServer.on('error', (error) => console.warn(`Mail sink: ${error.message}`));

  return {
    port: await listenOnFreePort(smtpServer.server),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
