import nodemailer from "nodemailer";

// Well inside the 10 seconds that the app waits for a reply.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  const from = MAIL_FROM ?? `Wellness <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  const transport = nodemailer.createTransport({ url: SMTP_URL, ...TIMEOUTS }, { from });
  return { send: ({ to, subject, text }) => transport.sendMail({ to: { address: to }, subject, text }) };
}

/** The stand-in under --demo. */
export const createConsoleMailer = (print) => ({ send: async ({ to, subject, text }) => print(`\nMail to ${to}: ${subject}\n${text}\n`) });
