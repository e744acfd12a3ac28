import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { reportFailedSave } from '../../actions/feedback';
import { signIn } from '../../actions/premium/account';
import type { BackendFailure } from '../../actions/premium/callBackend';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TextField } from '../../components/TextField';
import {
  credentialsSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type Credentials,
} from '../../domain/api/schemas';
import { useLeave } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { showMessage } from '../../stores/overlays';
import { wordFailure } from '../../wording/premium/wordPremium';

const WAYS = ['login', 'register'] as const;
const LENGTHS = { least: MIN_PASSWORD_LENGTH, most: MAX_PASSWORD_LENGTH };

interface SignInFormProps {
  /** The account that was last used on this phone. */
  knownEmail?: string;
  hasExpired: boolean;
}

export function SignInForm({ knownEmail, hasExpired }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const voice = useVoice();
  const [way, setWay] = useState<(typeof WAYS)[number]>(knownEmail ? 'login' : 'register');
  const [passwordShown, setPasswordShown] = useState(false);
  const [failure, setFailure] = useState<BackendFailure>();
  const { control, handleSubmit, setFocus, formState } = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: knownEmail ?? '', password: '' },
  });
  const { isSubmitting } = formState;

  const send = handleSubmit(async (credentials) => {
    setFailure(undefined);
    const refusal = await signIn(way, credentials);
    if (refusal) return setFailure(refusal);
    showMessage({ text: t('premium.account.signedIn') });
    leave();
  });
  // Both the button and the keyboard's Go key lead here.
  const submit = async (): Promise<void> => (isSubmitting ? undefined : send().catch(reportFailedSave));

  const field = (name: keyof Credentials, props: TextInputProps & { hint?: string }): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          label={t(`premium.account.${name}`)}
          error={fieldState.invalid ? t(`premium.account.${name}Invalid`, LENGTHS) : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          {...props}
        />
      )}
    />
  );

  const footer = (
    <>
      {failure && <FieldError message={wordFailure(failure, voice)} />}
      <Button label={t(`premium.account.${way}`)} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('premium.account.title')} footer={footer}>
      {hasExpired ? <Notice text={t('premium.failures.signInNeeded')} /> : null}
      <AppText tone="muted">{t('premium.account.intro')}</AppText>
      <Segments
        label={t('premium.account.title')}
        options={WAYS.map((value) => ({ value, label: t(`premium.account.${value}`) }))}
        value={way}
        onChange={(chosen) => {
          setWay(chosen);
          setFailure(undefined);
        }}
      />
      {field('email', {
        inputMode: 'email',
        autoComplete: 'email',
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus('password'),
      })}
      {field('password', {
        secureTextEntry: !passwordShown,
        autoComplete: way === 'login' ? 'current-password' : 'new-password',
        enterKeyHint: 'go',
        onSubmitEditing: submit,
        hint: way === 'register' ? t('premium.account.passwordHint', LENGTHS) : undefined,
      })}
      <ChoiceRow
        role="checkbox"
        title={t('premium.account.showPassword')}
        checked={passwordShown}
        onPress={() => setPasswordShown(!passwordShown)}
      />
    </Screen>
  );
}
