/** Without `includeSubDomains`: the operator's other hosts are not this server's to bind. */
export const strictTransportSecurity = 'max-age=31536000';

/** For every answer of the API. None is ever a page, whatever a user has uploaded. */
export const apiHeaders = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Strict-Transport-Security': strictTransportSecurity,
  'X-Content-Type-Options': 'nosniff',
};
