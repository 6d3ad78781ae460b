import type { LeadForm } from '@clickweir/contract';
import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { joinFacts } from '@/components/ui/join-facts';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tile } from '@/components/ui/Tile';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

const COUNTS = ['leads', 'unreviewed', 'fake'] as const;

interface LeadFormsProps {
  forms: LeadForm[];
  /** All forms, when undefined. */
  chosen?: LeadForm;
  onChoose: (formId?: string) => void;
}

/** The choice of form, and the counts of what is chosen. */
export function LeadForms({ forms, chosen, onChoose }: LeadFormsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);

  function choose(formId?: string): void {
    setChoosing(false);
    onChoose(formId);
  }

  return (
    <>
      <RowGroup>
        <SettingsRow icon="file-text" label={chosen?.name ?? t('leads.allForms')} onPress={() => setChoosing(true)} />
      </RowGroup>
      <Grid minCell={size.tileSmall}>
        {COUNTS.map((count) => (
          <Tile
            key={count}
            label={t(`leads.counts.${count}`)}
            value={format.number(sumBy(chosen ? [chosen] : forms, count))}
          />
        ))}
      </Grid>
      <Sheet visible={isChoosing} title={t('leads.forms')} onClose={() => setChoosing(false)}>
        <RowGroup>
          <SettingsRow label={t('leads.allForms')} selected={!chosen} onPress={() => choose()} />
          {forms.map(({ id, name, leads, unreviewed }) => (
            <SettingsRow
              key={id}
              label={name}
              hint={joinFacts(
                t('leads.count', { count: leads }),
                unreviewed > 0 && t('leads.toReview', { leads: unreviewed }),
              )}
              selected={id === chosen?.id}
              onPress={() => choose(id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
