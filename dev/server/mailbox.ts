import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string[];
  subject: string;
  /** The message body. A multipart message keeps its part headers. */
  text: string;
}

function decodeQuotedPrintable(encodedText: string): string {
  return encodedText
    .replaceAll('=\r\n', '')
    .replace(/(=[0-9A-F]{2})+/g, (bytes) => Buffer.from(bytes.replaceAll('=', ''), 'hex').toString());
}

function parseMail(to: string[], message: string): Mail {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  const isQuotedPrintable = /^Content-Transfer-Encoding: quoted-printable/im.test(message);
  return {
    to,
    subject: /^Subject: (.*)$/im.exec(message)?.[1] ?? '',
    text: (isQuotedPrintable ? decodeQuotedPrintable(body) : body).trim(),
  };
}

/** Creates an SMTP server that accepts every message and delivers none. */
export function createSmtpServer(onMail: (mail: Mail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
      readText(stream).then((message) => {
        onMail(parseMail(recipients, message));
        callback();
      }, callback);
    },
  });
}
