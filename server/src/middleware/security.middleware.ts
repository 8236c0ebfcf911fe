import helmet from "helmet";
import type { Settings } from "../config/settings";

export function securityHeaders({ OIDC_ISSUER, TRUST_PROXY }: Settings) {
  const isBehindTls = TRUST_PROXY > 0;
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The app keeps receipts as blobs, and react-native-web writes its styles inline.
        imgSrc: ["'self'", "blob:", "data:"],
        mediaSrc: ["'self'", "blob:"],
        frameSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "blob:", "data:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        upgradeInsecureRequests: isBehindTls ? [] : null,
      },
    },
    strictTransportSecurity: isBehindTls,
    // The provider's sign-in window has to reach back to the page that opened it.
    crossOriginOpenerPolicy: !OIDC_ISSUER,
  });
}
