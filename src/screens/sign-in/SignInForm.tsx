import { signIn } from '@giaplai/client/accounts/sign-in';
import { passwordSchema } from '@giaplai/core/accounts/fields';
import { emailSchema } from '@giaplai/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ActionButton } from '@/components/ActionButton';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccess } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { useSubmit } from '@/hooks/use-submit';
import { cameByInvitation } from './invitation';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { keeper, email = '', ending } = useAccess();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: '' } });
  const submit = useSubmit(form, async (typed) =>
    keeper.begin(await signIn(keeper.visitor, typed)),
  );
  const goTo = (href: string) => (): void => {
    keeper.startOver(form.getValues('email'));
    router.push(href);
  };

  const signUp = { label: t('account.signUpTitle'), onPress: goTo('/sign-up') };
  // Most invitees have no account yet.
  const isInvited = cameByInvitation();

  return (
    <Column>
      {isInvited && (
        <>
          <Banner tone="primary" icon="mail-open" message={t('account.invited')} />
          <Button {...signUp} />
          <Text variant="note" tone="secondary" centered>
            {t('account.haveAccount')}
          </Text>
        </>
      )}
      {ending === 'expired' && <Banner message={format.error('unauthenticated')} />}
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label={t('account.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormText
          control={form.control}
          name="password"
          kind="password"
          label={t('account.password')}
          enterKeyHint="go"
          onSubmitEditing={submit.run}
        />
        <Row justify="flex-end">
          <Button
            label={t('account.forgot')}
            variant="plain"
            compact
            onPress={goTo('/sign-in/reset')}
          />
        </Row>
      </View>
      <ActionButton
        action={submit}
        label={t('account.signIn')}
        variant={isInvited ? 'secondary' : 'primary'}
      />
      <Button
        label={t('account.signInTitle')}
        variant="secondary"
        onPress={goTo('/sign-in/code')}
      />
      {!isInvited && (
        <Row justify="center" wrap>
          <Text variant="note" tone="secondary">
            {t('account.noAccount')}
          </Text>
          <Button {...signUp} variant="plain" compact />
        </Row>
      )}
    </Column>
  );
}
