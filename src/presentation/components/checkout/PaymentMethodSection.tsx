import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';

import type {
  PaymentMethod,
  PaymentMethodOption,
} from '../../../data/api/generated/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Card, IconCircle, MenuRow, OptionSheet, Section } from '../common';

const DETAILS_BY_METHOD: Record<
  PaymentMethod,
  { label: string; description: string; icon: LucideIcon }
> = {
  card: { label: 'Card', description: 'Credit or debit', icon: CreditCard },
  paypal: {
    label: 'PayPal',
    description: 'With your PayPal account',
    icon: Wallet,
  },
  sepa: {
    label: 'SEPA direct debit',
    description: 'Ships once your bank has paid, in a few business days',
    icon: Landmark,
  },
};

interface PaymentMethodSectionProps {
  options: PaymentMethodOption[];
  value: PaymentMethod;
  onSelect(method: PaymentMethod): void;
}

export function PaymentMethodSection({
  options,
  value,
  onSelect,
}: PaymentMethodSectionProps) {
  const sheet = useDisclosure();
  const alternativeLabels = options
    .filter(option => option.method !== value && !option.unavailableReason)
    .map(option => DETAILS_BY_METHOD[option.method].label);

  return (
    <Section title="Pay with">
      <Card variant="rows">
        <MenuRow
          leading={<IconCircle icon={DETAILS_BY_METHOD[value].icon} />}
          title={DETAILS_BY_METHOD[value].label}
          subtitle={`Or ${alternativeLabels.join(', ')}`}
          onPress={sheet.open}
        />
      </Card>
      {sheet.isOpen && (
        <OptionSheet
          title="Pay with"
          options={options.map(({ method, unavailableReason }) => ({
            ...DETAILS_BY_METHOD[method],
            value: method,
            description:
              unavailableReason ?? DETAILS_BY_METHOD[method].description,
            disabled: unavailableReason !== null,
          }))}
          value={value}
          onSelect={onSelect}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
