import { formatWallet, parsePhone } from '@bwalo/core/rules/phone';
import { searchKey, tidyLine } from '@bwalo/core/rules/text';
import { useCallback, useEffect, useState } from 'react';
import type { PhoneContact } from '@/services/Device';
import { usePlatform } from '@/services/platform';
import { Avatar } from '@/shared/Avatar';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { PermissionNote } from '@/shared/PermissionNote';
import { Row } from '@/shared/Row';
import { ScrollBody } from '@/shared/ScrollBody';
import { SearchField } from '@/shared/SearchField';

interface Reachable {
  name: string;
  phone: string;
}

/** One entry for each Malawi mobile number, however often and however it was saved. */
function reachable(contacts: PhoneContact[]): Reachable[] {
  const byPhone = new Map<string, Reachable>();
  for (const contact of contacts) {
    const parsed = parsePhone(contact.number);
    const name = [...tidyLine(contact.name)].slice(0, 60).join('');
    if (parsed.ok && name) byPhone.set(parsed.value, { name, phone: parsed.value });
  }
  return [...byPhone.values()].sort((a, b) => a.name.localeCompare(b.name));
}

export function ContactChooser({ onPick }: { onPick: (contact: Reachable) => void }) {
  const { readContacts } = usePlatform().device;
  const [contacts, setContacts] = useState<Reachable[] | 'denied'>();
  const [text, setText] = useState('');
  const refresh = useCallback(
    () =>
      readContacts().then(
        (found) => setContacts(found === 'denied' ? found : reachable(found)),
        () => setContacts('denied'),
      ),
    [readContacts],
  );
  useEffect(() => void refresh(), [refresh]);

  if (contacts === 'denied') {
    return (
      <ScrollBody onRefresh={refresh}>
        <PermissionNote
          title="Contacts are off"
          text="Allow Bwalo to read them. Only the one you pick leaves your phone."
        />
      </ScrollBody>
    );
  }
  const words = searchKey(text).split(' ');
  const data = contacts?.filter(({ name }) =>
    words.every((word) => searchKey(name).includes(word)),
  );
  return (
    <PagedList
      layout="rows"
      list={{ data, refresh }}
      keyOf={(contact) => contact.phone}
      header={<SearchField label="Search contacts" value={text} onChangeText={setText} />}
      renderItem={(contact) => (
        <Row
          title={contact.name}
          detail={formatWallet(contact.phone)}
          leading={<Avatar name={contact.name} />}
          onPress={() => onPick(contact)}
        />
      )}
      empty={
        <EmptyState
          icon="contacts-outline"
          title="No contact found"
          text="Only contacts with a Malawi mobile number show here."
        />
      }
    />
  );
}
