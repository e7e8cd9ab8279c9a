import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { ClientRow } from '@/components/clients/ClientRow';
import { FieldError } from '@/components/ui/FieldError';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { ClientChoice } from '@/hooks/appointments/useAppointmentSelection';
import { useClientSearch } from '@/hooks/clients/useClientSearch';
import type { Client } from '@/types/models';
import { classifyClientName, listRecentClients } from '@/utils/appointmentForm';
import { getFullName } from '@/utils/text';

/** More would push "Add" under the keyboard; another letter narrows the list. */
const MAX_MATCH_COUNT = 6;

export interface ClientPickerProps {
  /** Each attempt to save without a client shows the error and focuses the search. */
  submitCount: number;
  /** `client` is the stored record, which a new client lacks. */
  onSelect: (choice: ClientChoice, client?: Client) => void;
}

export function ClientPicker({ submitCount, onSelect }: ClientPickerProps): ReactElement {
  const { t } = useTranslation();
  const searchRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const name = text.trim().replace(/\s+/g, ' ');
  const nameKind = classifyClientName(name);
  const search = useClientSearch(name);
  const clients = useMemo(
    () =>
      search.data &&
      (name === '' ? listRecentClients(search.data) : search.data.slice(0, MAX_MATCH_COUNT)),
    [search.data, name],
  );

  useEffect(() => {
    if (submitCount > 0) searchRef.current?.focus();
  }, [submitCount]);

  function selectClient(choice: ClientChoice, client?: Client): void {
    Keyboard.dismiss();
    onSelect(choice, client);
  }

  function renderClients(listedClients: Client[]): ReactElement {
    if (listedClients.length === 0 && nameKind !== 'valid') {
      return (
        <Text variant="secondary" color="muted">
          {t(name === '' ? 'appointments.form.noClients' : 'appointments.form.noMatch')}
        </Text>
      );
    }
    return (
      <RowGroup>
        {listedClients.map((client) => (
          <ClientRow
            key={client.id}
            client={client}
            onPress={() => selectClient({ id: client.id, name: getFullName(client) }, client)}
          />
        ))}
        {nameKind === 'valid' && (
          <Row
            icon="user-plus"
            title={t('appointments.form.addClient', { name })}
            subtitle={t('appointments.form.newClient')}
            onPress={() => selectClient({ name })}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField
        ref={searchRef}
        placeholder={t('appointments.form.searchClient')}
        autoCapitalize="words"
        value={text}
        onChangeText={setText}
      />
      {nameKind === 'tooLong' && <FieldError message={t('appointments.form.nameTooLong')} />}
      {submitCount > 0 && <FieldError message={t('appointments.form.clientRequired')} />}
      <QueryContent query={{ ...search, data: clients }}>{renderClients}</QueryContent>
    </>
  );
}
