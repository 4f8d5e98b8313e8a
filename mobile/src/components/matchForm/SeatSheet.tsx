import { parsePhone } from '@bwalo/core/rules/phone';
import { useState } from 'react';
import { PlayerChooser } from '@/components/players/PlayerChooser';
import { Button } from '@/shared/Button';
import { Inline } from '@/shared/Layout';
import { type MenuItem, MenuSheet } from '@/shared/MenuSheet';
import { Sheet } from '@/shared/Sheet';
import { ContactChooser } from './ContactChooser';
import { GuestForm } from './GuestForm';
import type { Chosen, Lineup } from './matchDraft';

interface Props {
  lineup: Lineup;
  index: number;
  onChange: (lineup: Lineup) => void;
  onClose: () => void;
}

function guestFrom(typed: string): Chosen {
  const number = parsePhone(typed);
  return number.ok ? { name: '', phone: number.value } : { name: typed };
}

/** Fills an empty seat, or changes who is in a taken one. */
export function SeatSheet({ lineup, index, onChange, onClose }: Props) {
  const current = lineup[index] ?? null;
  const [step, setStep] = useState<'menu' | 'players' | 'contacts' | Chosen>(
    current ? 'menu' : 'players',
  );

  const seat = (pick: Chosen | null, swapWith?: number) => {
    onClose();
    onChange(lineup.map((other, at) => (at === index ? pick : at === swapWith ? current : other)));
  };

  if (step === 'menu' && current) {
    const swaps = (index === 0 ? [1, 2] : [0]).map((at): MenuItem => ({
      icon: 'swap-horizontal',
      label: lineup[at] ? `Swap with ${lineup[at].name}` : 'Move to the other team',
      onPress: () => seat(lineup[at] ?? null, at),
    }));
    const items: (MenuItem | false)[] = [
      !current.userId && {
        icon: 'pencil-outline',
        label: 'Edit name or number',
        staysOpen: true,
        onPress: () => setStep(current),
      },
      {
        icon: 'account-switch-outline',
        label: 'Replace',
        staysOpen: true,
        onPress: () => setStep('players'),
      },
      ...swaps.filter((swap, at) => at === 0 || swap.label !== swaps[0]?.label),
      {
        icon: 'account-remove-outline',
        label: 'Remove',
        isDestructive: true,
        onPress: () => seat(null),
      },
    ];
    return <MenuSheet title={current.name} items={items} onClose={onClose} />;
  }
  if (typeof step === 'object') {
    return (
      <Sheet tall title="Guest" onClose={onClose}>
        <GuestForm guest={step} onPick={seat} />
      </Sheet>
    );
  }
  return (
    <Sheet tall title={index === 0 ? 'Your partner' : 'An opponent'} onClose={onClose}>
      {step === 'contacts' ? (
        <ContactChooser onPick={seat} />
      ) : (
        <PlayerChooser
          excludeIds={lineup.map((pick) => pick?.userId)}
          onPick={({ id, name }) => seat({ userId: id, name })}
          extra={(typed) => (
            <Inline>
              <Button
                grow
                small
                variant="outlined"
                icon="account-plus-outline"
                label="Add guest"
                onPress={() => setStep(guestFrom(typed))}
              />
              <Button
                grow
                small
                variant="outlined"
                icon="contacts-outline"
                label="Contacts"
                onPress={() => setStep('contacts')}
              />
            </Inline>
          )}
        />
      )}
    </Sheet>
  );
}
