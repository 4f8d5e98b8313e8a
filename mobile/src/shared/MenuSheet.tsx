import { RowCard } from './Card';
import type { Option } from './Chip';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** Leads to another step of the same sheet. */
  staysOpen?: boolean;
  onPress: () => unknown;
}

interface MenuProps {
  title: string;
  subtitle?: string;
  items: (MenuItem | false | undefined)[];
  onClose: () => void;
}

export function MenuCard({ items, onClose }: Pick<MenuProps, 'items'> & { onClose?: () => void }) {
  return (
    <RowCard>
      {items.map(
        (item) =>
          item && (
            <Row
              key={item.label}
              title={item.label}
              titleColour={item.isDestructive ? 'bad' : 'text'}
              detail={item.detail}
              leading={<Icon name={item.icon} colour={item.isDestructive ? 'bad' : 'primary'} />}
              chevron={!onClose}
              onPress={() => {
                if (!item.staysOpen) onClose?.();
                return item.onPress();
              }}
            />
          ),
      )}
    </RowCard>
  );
}

/** Things to do. It closes before the chosen one runs. */
export function MenuSheet({ title, subtitle, items, onClose }: MenuProps) {
  return (
    <Sheet {...{ title, subtitle, onClose }}>
      <MenuCard items={items} onClose={onClose} />
    </Sheet>
  );
}

interface OptionProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One choice from a list. */
export function OptionSheet<Value>({ options, value, onChange, ...sheet }: OptionProps<Value>) {
  const items = options.map((option): MenuItem => ({
    label: option.label,
    icon: option.value === value ? 'radiobox-marked' : 'radiobox-blank',
    onPress: () => onChange(option.value),
  }));
  return <MenuSheet {...sheet} items={items} />;
}
