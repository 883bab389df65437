import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { useDisclosure } from '../../hooks/useDisclosure';
import { Card, IconButton, IconCircle, ListRow, Sheet } from '../common';

const STEPS = [
  {
    icon: PackagePlus,
    title: 'Tell us what you will send',
    description: 'We post you a kit with packaging and a printed return label.',
  },
  {
    icon: PackageOpen,
    title: 'Pack and post it once',
    description:
      'Send your Premium items to our warehouse. You buy the postage for this parcel.',
  },
  {
    icon: Warehouse,
    title: 'We count and store it',
    description: 'Fans can buy your items as soon as they are counted.',
  },
  {
    icon: ShieldCheck,
    title: 'We ship every order',
    description: 'Parcels leave under our name, so nothing leads back to you.',
  },
];

export function FulfillmentGuide() {
  return (
    <Card variant="rows">
      {STEPS.map(({ icon, title, description }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={description}
          leading={<IconCircle icon={icon} />}
        />
      ))}
    </Card>
  );
}

export function FulfillmentGuideButton() {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        label="How it works"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="How it works" onClose={sheet.close}>
          <FulfillmentGuide />
        </Sheet>
      )}
    </>
  );
}
