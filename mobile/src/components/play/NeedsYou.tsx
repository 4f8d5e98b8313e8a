import { useAttention } from '@/hooks/api/activity';
import { usePaymentSheet, useRequestShare } from '@/hooks/api/payments';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';

export function NeedsYou() {
  const needs = useAttention({}).data?.needs;
  const open = useOpenLink();
  const pay = usePaymentSheet();
  const { disabledReason } = useRequestShare();
  if (!needs?.length) return null;
  return (
    <Section title="Needs you">
      <RowCard>
        {needs.map(({ action, personName, title, detail, link }) => (
          <Row
            key={`${link.id} ${title}`}
            {...{ title, detail }}
            leading={<Avatar name={personName} />}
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
