import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { SideBySide } from '@/components/ui/SideBySide';
import { InstallGuides } from './InstallGuides';
import { OtherHostnames } from './OtherHostnames';
import { RefusedHostnames } from './RefusedHostnames';
import { VerificationOnRequest } from './Verification';

/** The steps, and the check that they worked. The check comes first for a site that was verified before. */
export function InstallInstructions({ domain }: { domain: Domain }): ReactNode {
  const [checksFirst] = useState(domain.verified);
  const steps = <InstallGuides domain={domain} />;
  const checks = (
    <>
      <VerificationOnRequest domain={domain} />
      <OtherHostnames domain={domain} />
    </>
  );
  return (
    <SideBySide
      left={
        <>
          <RefusedHostnames domain={domain} />
          {checksFirst ? checks : steps}
        </>
      }
      right={checksFirst ? steps : checks}
    />
  );
}
