// Scans the repository's tracked and unignored files for secrets. It prints where each one is, never the secret.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const SECRET_FILE =
  /(^|\/)(\.env(\.(?!example$)[^/]+)?|google-services\.json|GoogleService-Info\.plist)$|\.(jks|keystore|p8|p12|mobileprovision|sqlite)$/;

const SECRETS: Record<string, RegExp> = {
  'a private key': /-----BEGIN [A-Z ]*PRIVATE KEY/,
  'a Google API key': /\bAIza[\w-]{35}/,
  'an AWS access key': /\b(AKIA|ASIA)[0-9A-Z]{16}\b/,
  'a GitHub or npm token': /\b((gh[pousr]|npm)_[A-Za-z0-9]{36}|github_pat_\w{22})/,
  'a signed token': /\beyJ[\w-]{10,}\.eyJ[\w-]{10,}\.[\w-]{20,}/,
  'a TOKEN_SECRET': /TOKEN_SECRET["']?\s*[=:]\s*["']?[\w+/=-]{32,}/,
  'a password in an address': /\w:\/\/[^\s:/@]+:(?!\$)[^\s/@]+@(?!(localhost|127\.0\.0\.1)[:/])/,
};

function findSecrets(path: string): string[] {
  if (SECRET_FILE.test(path)) return [`${path}: a file that holds secrets`];
  const bytes = readFileSync(path);
  if (bytes.includes(0)) return [];
  return String(bytes)
    .split('\n')
    .flatMap((line, index) =>
      Object.entries(SECRETS)
        .filter(([, pattern]) => pattern.test(line))
        .map(([kind]) => `${path}:${index + 1}: ${kind}`),
    );
}

const paths = String(execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard']))
  .split('\0')
  .filter((path) => statSync(path, { throwIfNoEntry: false })?.isFile());
const found = paths.flatMap(findSecrets);

console.log(found.length > 0 ? found.join('\n') : `No secrets in ${paths.length} files.`);
process.exitCode = found.length > 0 ? 1 : 0;
