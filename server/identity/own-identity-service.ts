import type { Settings } from '../settings';
import { OwnChecker } from './checker/own-checker';
import type { IdentityService } from './identity-service';

export function ownIdentityService(settings: Settings): IdentityService {
  return {
    checker: new OwnChecker(),
    autoApprove: settings.IDENTITY_AUTO_APPROVE,
    retentionDays: settings.IDENTITY_RETENTION_DAYS,
    controller: settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).hostname,
    controllerContact: settings.OPERATOR_CONTACT,
  };
}
