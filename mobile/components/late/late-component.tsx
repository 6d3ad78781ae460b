import { createElement, Fragment, memo, useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { useTranslation } from '@/hooks/useTranslation';
import { restScript, useScript, type Rest } from './scripts';

function Awaited({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { failure } = useScript(restScript);
  useEffect(() => restScript.fetch(), []);
  return failure ? <ErrorState message={t(`lateScript.${failure}`)} onRetry={restScript.retry} /> : skeleton;
}

/** A component of the second script. Until that has arrived, `Frame` holds the skeleton or the failure. */
export function lateComponent<Props extends object>(
  pick: (rest: Rest) => ComponentType<Props>,
  skeleton: ReactNode,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): ComponentType<Props> {
  // The router renders every tab again when the address names another.
  return memo(function Late(props: Props) {
    const { exports } = useScript(restScript);
    if (exports) return createElement(pick(exports), props);
    return (
      <Frame>
        <Awaited skeleton={skeleton} />
      </Frame>
    );
  });
}
