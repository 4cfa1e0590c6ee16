import { X509Certificate, webcrypto } from "node:crypto";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { CompactSign } from "jose";

const DER_NULL = new Uint8Array([5, 0]);

async function issue(name, { issuer, ca, mark, notBefore = new Date(0), notAfter = new Date("2999-01-01") }) {
  const keys = await webcrypto.subtle.generateKey({ name: "ECDSA", namedCurve: ca ? "P-384" : "P-256" }, false, ["sign", "verify"]);
  const subject = `CN=${name}`;
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore,
      notAfter,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: { name: "ECDSA", hash: "SHA-384" },
      extensions: [new BasicConstraintsExtension(ca), ...(mark ? [new Extension(mark, false, DER_NULL)] : [])],
    },
    webcrypto,
  );
  return { subject, keys, der: certificate.toString("base64") };
}

/** A chain shaped like the App Store's, under a new root or a given one. `intermediate` and `leaf` override what is right. */
export async function makeChain({ root, ...overrides } = {}) {
  root ??= await issue("Test Root", { ca: true });
  const intermediate = await issue("Test Intermediate", { issuer: root, ca: true, mark: "1.2.840.113635.100.6.2.1", ...overrides.intermediate });
  const leaf = await issue("Test Signing", { issuer: intermediate, ca: false, mark: "1.2.840.113635.100.6.11.1", ...overrides.leaf });
  const x5c = [leaf.der, intermediate.der, root.der];
  return {
    root,
    x5c,
    fingerprint: new X509Certificate(Buffer.from(root.der, "base64")).fingerprint256,
    sign: (payload, header) =>
      new CompactSign(Buffer.from(JSON.stringify(payload))).setProtectedHeader({ alg: "ES256", x5c, ...header }).sign(leaf.keys.privateKey),
  };
}
