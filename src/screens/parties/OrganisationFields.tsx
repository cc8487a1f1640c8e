import { taxCodeSchema, type Invitee } from '@giaplai/core/contracts/terms';
import { hasValidCheckDigit } from '@giaplai/core/text/tax-code';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Choices } from '@/components/Choices';
import { Field } from '@/components/Field';
import { FormDate, FormText } from '@/components/FormFields';
import type { TypedParty } from './party-form';

interface OrganisationFieldsProps {
  control: Control<TypedParty, unknown, Invitee>;
  /** The field for the power of attorney's file. */
  children: ReactNode;
}

export function AuthorityFields({ control, children }: OrganisationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [role, basis] = useWatch({
    control,
    name: ['role', 'authority.basis'],
  });
  const bases = (['legal_representative', 'power_of_attorney'] as const).map((value) => ({
    value,
    label: t(`role.${value}`),
  }));
  return (
    <>
      <FormText control={control} name="jobTitle" label={t('capacity.jobTitle')} optional />
      {role === 'signer' && (
        <Field label={t('capacity.authority')} hint={t('parties.authorityHint')}>
          <Controller
            control={control}
            name="authority.basis"
            render={({ field }) => (
              <Choices
                label={t('capacity.authority')}
                options={bases}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      )}
      {role === 'signer' && basis === 'power_of_attorney' && (
        <>
          <FormText
            control={control}
            name="authority.reference"
            label={t('parties.proofNumber')}
            autoCapitalize="characters"
          />
          <FormDate control={control} name="authority.issuedOn" label={t('parties.issuedOn')} />
          <FormDate
            control={control}
            name="authority.expiresOn"
            label={t('parties.expiresOn')}
            optional
          />
          {children}
        </>
      )}
    </>
  );
}

export function OrganisationFields({ control, children }: OrganisationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const taxCode = taxCodeSchema.safeParse(useWatch({ control, name: 'taxCode' })).data;
  return (
    <>
      <FormText control={control} name="organisation" label={t('capacity.organisation')} />
      <FormText
        control={control}
        name="taxCode"
        label={t('capacity.taxCode')}
        kind="number"
        optional
      />
      {!!taxCode && !hasValidCheckDigit(taxCode) && (
        <Banner tone="warning" message={t('parties.taxCodeDoubt')} />
      )}
      <AuthorityFields control={control}>{children}</AuthorityFields>
    </>
  );
}
