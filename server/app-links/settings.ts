import { z } from 'zod';
import type { Settings } from '../settings';

/** The builds of the phone app that may open this server's links. */
export interface PhoneApps {
  iosAppId?: string;
  android?: { packageName: string; fingerprints: string[] };
}

const fingerprint = z
  .string()
  .regex(
    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
    'must be SHA-256 fingerprints such as 14:6D:…:E5, with commas between them',
  );

export const appLinkSettings = {
  IOS_APP_ID: z
    .string()
    .regex(
      /^[0-9A-Z]{10}\.[\w.-]+$/,
      'must be the team and the bundle, such as AB12CD34EF.vn.giaplai.app',
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a name such as vn.giaplai.app')
    .default('vn.giaplai.app'),
  ANDROID_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(fingerprint))
    .optional(),
};

export function phoneApps({
  IOS_APP_ID,
  ANDROID_PACKAGE,
  ANDROID_FINGERPRINTS,
}: Settings): PhoneApps {
  return {
    iosAppId: IOS_APP_ID,
    android: ANDROID_FINGERPRINTS && {
      packageName: ANDROID_PACKAGE,
      fingerprints: ANDROID_FINGERPRINTS,
    },
  };
}
