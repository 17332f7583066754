import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, LITERAL_INPUT_PROPS } from '@/components/FormField';
import { ChoiceGroup, SectionHeader } from '@/design-system';
import { normalizeDigits } from '@/utils/normalizeDigits';

import type { ImapFormState } from '../hooks/useImapForm';
import { PROTOCOLS } from '../imapForm';

// Protocol names, which no locale translates.
const TLS_CHOICE = { value: 'tls', label: 'SSL/TLS' };
const START_TLS_CHOICE = { value: 'startTls', label: 'STARTTLS' };

interface ServerFieldsProps {
  protocol: keyof typeof PROTOCOLS;
  form: ImapFormState;
}

/** The host, port and security of one server. A standard port and its security follow each other. */
export function ServerFields({ protocol, form }: ServerFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue, setFocus } = form;
  const { hostField, portField, tlsField, tlsPort, startTlsPort } = PROTOCOLS[protocol];
  const usesTls = useWatch({ control, name: tlsField });
  const labelValues = { protocol: protocol.toUpperCase() };
  const exampleHost = `${protocol}.example.com`;

  function syncTlsWithPort(text: string) {
    const port = normalizeDigits(text);
    if (port === tlsPort || port === startTlsPort) setValue(tlsField, port === tlsPort);
  }

  function changeSecurity(value: string) {
    const isTls = value === TLS_CHOICE.value;
    const port = normalizeDigits(getValues(portField));
    setValue(tlsField, isTls, { shouldDirty: true });
    if (port === tlsPort || port === startTlsPort) {
      setValue(portField, isTls ? tlsPort : startTlsPort, { shouldValidate: true });
    }
  }

  return (
    <>
      <SectionHeader title={t(`accounts.form.section.${protocol}`)} />
      <FormField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name={hostField}
        label={t('accounts.form.host', labelValues)}
        placeholder={exampleHost}
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(portField)}
      />
      <FormField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name={portField}
        label={t('accounts.form.port', labelValues)}
        inputMode="numeric"
        onChangeText={syncTlsWithPort}
      />
      <ChoiceGroup
        grid
        label={t('accounts.form.security', labelValues)}
        choices={[TLS_CHOICE, START_TLS_CHOICE]}
        value={(usesTls ? TLS_CHOICE : START_TLS_CHOICE).value}
        onChange={changeSecurity}
      />
    </>
  );
}
