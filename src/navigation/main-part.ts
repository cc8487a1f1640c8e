// All of the app beyond signing in, which a browser fetches as one file. A file for each route
// would be larger at first: Metro moves whatever two of them share into the first download.
import '@/lang/add-all-texts';

export { CompareScreen } from '@/screens/compare/CompareScreen';
export { EditScreen } from '@/screens/compose/EditScreen';
export { NewContractScreen } from '@/screens/compose/NewContractScreen';
export { ContractScreen } from '@/screens/contract/ContractScreen';
export { CourtScreen } from '@/screens/court/CourtScreen';
export { CaseScreen } from '@/screens/desk/CaseScreen';
export { EventScreen } from '@/screens/events/EventScreen';
export { NewEventScreen } from '@/screens/events/NewEventScreen';
export { HistoryScreen } from '@/screens/history/HistoryScreen';
export { HomeScreen } from '@/screens/home/HomeScreen';
export { CaptureScreen } from '@/screens/identity/CaptureScreen';
export { IdentityScreen } from '@/screens/identity/IdentityScreen';
export { PhoneScreen } from '@/screens/identity/PhoneScreen';
export { InboxScreen } from '@/screens/inbox/InboxScreen';
export { InviteScreen } from '@/screens/invite/InviteScreen';
export { NegotiationScreen } from '@/screens/negotiation/NegotiationScreen';
export { PartiesScreen } from '@/screens/parties/PartiesScreen';
export { LookUpScreen } from '@/screens/proof/LookUpScreen';
export { ProofScreen } from '@/screens/proof/ProofScreen';
export { DevicesScreen } from '@/screens/settings/DevicesScreen';
export { FingerprintScreen } from '@/screens/settings/FingerprintScreen';
export { NewRecoveryCodeScreen } from '@/screens/settings/NewRecoveryCodeScreen';
export { PasswordScreen } from '@/screens/settings/PasswordScreen';
export { ProfileScreen } from '@/screens/settings/ProfileScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { SignScreen } from '@/screens/sign/SignScreen';
export { ScanScreen } from '@/screens/verify/ScanScreen';
export { VerifyScreen } from '@/screens/verify/VerifyScreen';
export { CallScreen } from '@/screens/video/CallScreen';
export { VideoScreen } from '@/screens/video/VideoScreen';
export { openWorkspace } from '@/session/workspace';
export { Background } from './Background';
export { TabsLayout } from './TabsLayout';
