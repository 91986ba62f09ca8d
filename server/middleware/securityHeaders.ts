import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
/** Audio plays from the device's own storage, and the catalogue may point at another host. */
const ANY_DATA = [SELF, 'blob:', 'data:', 'http:', 'https:'];

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      styleSrc: [SELF, "'unsafe-inline'"],
      fontSrc: [SELF, 'data:'],
      imgSrc: [SELF, 'blob:', 'data:'],
      frameSrc: [SELF, 'blob:'],
      mediaSrc: ANY_DATA,
      connectSrc: ANY_DATA,
      // Upgrading to HTTPS would break the app over plain HTTP on a local network.
      upgradeInsecureRequests: null,
    },
  },
  // An app on one of ALLOWED_ORIGINS plays Originals straight from this server.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // Subdomains may run other services, so HTTPS is not forced on them.
  strictTransportSecurity: { includeSubDomains: false },
});
