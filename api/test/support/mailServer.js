import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailServer(port = 0) {
  const inbox = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      simpleParser(stream).then(({ subject, text }) => {
        inbox.push({ to: session.envelope.rcptTo[0].address, subject, text });
        done();
      }, done),
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    inbox,
    /** The code, link and token in the latest mail to an address. */
    signInFor(email) {
      const { text } = inbox.findLast(({ to }) => to === email);
      const [link, token] = /http\S+#(\S+)/.exec(text);
      return { code: /code is (\d{6})/.exec(text)[1], link, token };
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
