import type { Subject } from '../subject';
import paths from './paths.json' with { type: 'json' };

/** The files by which iOS and Android learn that a link may open in the app. */
export const appLinks: Subject = {
  pages(app, { phoneApps: { iosAppId, android } = {} }) {
    app.get('/.well-known/apple-app-site-association', (context) => {
      if (!iosAppId) return context.notFound();
      const components = paths.map((path) => ({ '/': `${path}*` }));
      return context.json({ applinks: { details: [{ appIDs: [iosAppId], components }] } });
    });
    app.get('/.well-known/assetlinks.json', (context) => {
      if (!android) return context.notFound();
      const target = {
        namespace: 'android_app',
        package_name: android.packageName,
        sha256_cert_fingerprints: android.fingerprints,
      };
      return context.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  },
};
