import { useState } from 'react';
import { useAttention } from '@/hooks/api/activity';
import { usePaymentSheet, useRequestShare } from '@/hooks/api/payments';
import { useOpenLink } from '@/navigation/useOpenLink';
import { AvatarIfRoom } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';

// More would push the matches off the screen.
const SHOWN_AT_FIRST = 3;

export function NeedsYou() {
  const needs = useAttention({}).data?.needs;
  const open = useOpenLink();
  const pay = usePaymentSheet();
  const { disabledReason } = useRequestShare();
  const [showsAll, setShowsAll] = useState(false);
  if (!needs?.length) return null;
  const shown = showsAll ? needs : needs.slice(0, SHOWN_AT_FIRST);
  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${needs.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title="Needs you" link={needs.length > SHOWN_AT_FIRST ? toggle : undefined}>
      <RowCard>
        {shown.map(({ action, personName, title, detail, link }) => (
          <Row
            key={`${link.id} ${title}`}
            {...{ title, detail }}
            wholeTitle
            leading={<AvatarIfRoom name={personName} />}
            action={
              action === 'pay' ? (
                <Button
                  small
                  label="Pay"
                  spokenLabel={title}
                  disabledReason={disabledReason}
                  onPress={() => pay(link.id)}
                />
              ) : (
                <Button
                  small
                  variant="outlined"
                  label="Review"
                  spokenLabel={`Review: ${title}`}
                  onPress={() => open(link)}
                />
              )
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
