import type { Session, Visitor } from '@giaplai/client/accounts/session';
import { signOut } from '@giaplai/client/accounts/sign-in';
import { accountEndpoints, type LockedSession } from '@giaplai/core/accounts/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import { loadMainPart } from '@/navigation/deferred';
import { removeTemporaryFiles } from '@/platform/files';
import { otherTabs } from '@/platform/other-tabs';
import { forgetSession, loadSession, saveSession } from './stored-session';
import { watchedApi } from './watched-api';
import type { Ending, Workspace } from './workspace';

export type OpenSession = Session & Workspace;

/** Why someone asked for a mailed code. */
export type Errand = 'signUp' | 'signIn' | 'reset';

export interface SessionState {
  current: OpenSession | null;
  /** Never stored: whoever finds it on a shared computer could replace the account's keys. */
  locked?: LockedSession & { errand: Errand };
  /** How the last session ended. */
  ending?: Ending;
  /** Carried from one sign-in form to the next. */
  email?: string;
}

/** Who is signed in on this device. The state is null until storage has been read. */
export class SessionKeeper {
  private state: SessionState | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(readonly visitor: Visitor) {}

  readonly getState = (): SessionState | null => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restore(): Promise<void> {
    try {
      const session = await loadSession();
      if (session) await this.open(session);
    } finally {
      if (!this.state) this.publish({ current: null });
      removeTemporaryFiles();
    }
  }

  readonly begin = async (session: Session): Promise<void> => {
    const earlier = this.state?.current;
    await earlier?.close();
    await saveSession(session);
    await this.open(session);
    if (earlier && earlier.token !== session.token) this.revoke(earlier);
  };

  awaitUnlock(locked: LockedSession, errand: Errand): void {
    this.publish({ current: null, locked: { ...locked, errand }, email: locked.user.email });
  }

  /** Back to the sign-in forms, with this address filled in. */
  startOver(email: string): void {
    if (this.state?.locked) this.revoke(this.state.locked);
    this.publish({ current: null, email });
  }

  readonly setUser = async (user: User): Promise<void> => {
    const current = this.state?.current;
    if (current?.user.id !== user.id || JSON.stringify(current.user) === JSON.stringify(user))
      return;
    this.publish({ current: { ...current, user } });
    await saveSession({ ...current, user });
  };

  readonly refreshUser = async (): Promise<void> => {
    const user = await this.state?.current?.device.api.call(accountEndpoints.get, {});
    if (user) await this.setUser(user);
  };

  readonly signOut = async (): Promise<void> => {
    const userId = this.state?.current?.user.id;
    if (!userId) return;
    otherTabs.tellOfSignOut(userId);
    await this.leave(userId);
  };

  /** Signs this user out of this tab alone. */
  async leave(userId: string): Promise<void> {
    const current = this.state?.current;
    if (current?.user.id !== userId) return;
    this.revoke(current);
    await this.end(current.token, 'signedOut');
  }

  /** Not awaited: leaving a device must work offline, and the token goes with it either way. */
  private revoke(session: { token: string }): void {
    signOut(this.visitor, session).catch(() => undefined);
  }

  private async open({ token, user, seed }: Session): Promise<void> {
    const api = watchedApi(
      this.visitor.api.withToken(token),
      () => void this.end(token, 'expired'),
    );
    const { openWorkspace } = await loadMainPart();
    const workspace = await openWorkspace(api, this.visitor.crypto, user, seed);
    this.publish({ current: { token, user, seed, ...workspace } });
  }

  private async end(token: string, ending: Ending): Promise<void> {
    const current = this.state?.current;
    if (current?.token !== token) return;
    this.publish({ current: null, ending, email: ending === 'expired' ? current.user.email : '' });
    await Promise.all([forgetSession(token), current.close(ending)]);
    removeTemporaryFiles();
  }

  private publish(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
