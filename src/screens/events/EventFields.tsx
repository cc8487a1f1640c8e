import { eventKinds } from '@giaplai/core/contracts/event-kinds';
import { openClaims } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/Checkbox';
import { Field } from '@/components/Field';
import { FormDate, FormText } from '@/components/FormFields';
import { FormMoney } from '@/components/FormMoney';
import { Column } from '@/components/Stack';
import { AttachmentsField } from '@/documents/AttachmentsField';
import { useFormat } from '@/hooks/use-format';
import { proposerOf } from './event-facts';
import type { EventFormValues, ParsedEventForm, Proposal } from './event-form';

interface FormProps {
  state: ContractState;
  control: Control<EventFormValues, unknown, ParsedEventForm>;
}

function ClaimsField({ state, control }: FormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'claimIds' });
  return (
    <Field
      label={t('events.claimsSettled')}
      error={fieldState.error && format.error(fieldState.error.message)}
    >
      {openClaims(state).map((claim) => (
        <Checkbox
          key={claim.id}
          label={proposerOf(state, claim)}
          hint={format.dateTime(claim.createdAt)}
          value={field.value.includes(claim.id)}
          onChange={(ticked) =>
            field.onChange(
              ticked ? [...field.value, claim.id] : field.value.filter((id) => id !== claim.id),
            )
          }
        />
      ))}
    </Field>
  );
}

interface EventFieldsProps extends FormProps {
  type: Proposal['type'];
  onUploading(uploading: boolean): void;
}

export function EventFields({ state, control, type, onUploading }: EventFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { id, startDate } = state.contract;
  const { field: attachments } = useController({ control, name: 'attachments' });
  const isClaim = type === 'breach_claim';
  const { oneSided, immediate } = eventKinds[type];
  const dateHint = isClaim ? 'claimDateHint' : oneSided ? 'noticeDateHint' : 'dateHint';
  return (
    <Column gap="lg">
      {type === 'settlement' && <ClaimsField state={state} control={control} />}
      {(isClaim || !immediate) && (
        <FormDate
          control={control}
          name="effectiveDate"
          label={t('events.effectiveDate')}
          hint={t(`events.${dateHint}`)}
          min={startDate}
        />
      )}
      {type === 'appendix' && (
        <>
          <FormMoney control={control} name="newValueVnd" label={t('events.newValue')} optional />
          <FormDate
            control={control}
            name="newEndDate"
            label={t('events.newEndDate')}
            min={startDate}
            optional
          />
        </>
      )}
      <FormText
        control={control}
        name="reason"
        label={t('events.reason')}
        hint={t(`eventPrompt.${type}`)}
        multiline
        style={{ minHeight: 160 }}
      />
      <Field label={t('events.attachments')} optional>
        <AttachmentsField
          contractId={id}
          files={attachments.value}
          onChange={attachments.onChange}
          onBusyChange={onUploading}
        />
      </Field>
    </Column>
  );
}
