import { verifierRelyingOn } from '@giaplai/client/evidence/app-verifier';
import type { PackageCheck } from '@giaplai/client/evidence/report/proof-report';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { packageLimits } from '@giaplai/core/evidence/layout';
import { hex } from '@scure/base';
import { useState } from 'react';
import { useVisitor } from '@/contexts/SessionContext';
import { evidenceTools } from '@/documents/engine/evidence-tools';
import { useAction, type ActionState } from '@/hooks/use-action';
import { pickFile } from '@/platform/files';
import { haptics } from '@/platform/haptics';

interface PackageChecking extends ActionState {
  choose(): Promise<void>;
  forget(): void;
  /** Empty while the file is being picked. */
  fileName: string;
  check: PackageCheck | null;
}

export function usePackageCheck(): PackageChecking {
  const visitor = useVisitor();
  const [fileName, setFileName] = useState('');
  const [check, setCheck] = useState<PackageCheck | null>(null);
  const checking = useAction(async () => {
    setFileName('');
    // Any type may be picked, since mail and chat apps give zips several.
    const picked = await pickFile(undefined, packageLimits.bytes);
    if (!picked) return;
    const { name, size, read } = picked;
    setCheck(null);
    setFileName(name);
    refuseUnless(size <= packageLimits.bytes, 'package_too_large');
    const [bytes, verifier] = await Promise.all([
      read(),
      verifierRelyingOn(visitor, evidenceTools),
    ]);
    const checked = await verifyPackage(bytes, verifier);
    const file = { name, sha256: hex.encode(await visitor.crypto.sha256(bytes)) };
    setCheck({ file, checkedAt: new Date().toISOString(), ...checked });
    haptics.tap();
  });
  return {
    ...checking,
    choose: checking.run,
    forget: () => setCheck(null),
    fileName,
    check: checking.error ? null : check,
  };
}
