import type { Platform } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Inline } from '@/components/ui/Inline';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { TONE_OF_STAGE, type Stage } from './connection-look';

/** A platform's name, and how its connection stands once that is known. */
export function CardHeading({ platform, stage }: { platform: Platform; stage?: Stage }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline spread wrap>
      <Text variant="heading" role="heading" aria-level={2}>
        {t(`ads.${platform}`)}
      </Text>
      {stage && <Pill label={t(`connect.stage.${stage}`)} tone={TONE_OF_STAGE[stage]} />}
    </Inline>
  );
}
