import { lazy, useState, type ComponentType } from 'react';

type MainPart = typeof import('./main-part');

let loaded: MainPart | undefined;

export async function loadMainPart(): Promise<MainPart> {
  return (loaded ??= await import('./main-part'));
}

/** A component of the main part. Once that has arrived, it shows without suspending. */
export function deferred(name: Exclude<keyof MainPart, 'openWorkspace'>): ComponentType {
  const Arriving = lazy<ComponentType>(async () => ({ default: (await loadMainPart())[name] }));
  return function Deferred() {
    const [Component] = useState<ComponentType>(() => loaded?.[name] ?? Arriving);
    return <Component />;
  };
}
