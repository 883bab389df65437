import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import type { Dashboard } from '../../../data/api/generated/types';
import { Card, Icon, ListRow, MenuRow, Section, Typography } from '../common';

interface ChecklistStep {
  title: string;
  isDone: boolean;
  hint?: string;
  onPress?(): void;
}

/** The steps to a shop's first sale. Renders nothing after that sale or during a suspension. */
export function SetupChecklist({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useNavigation();
  const { checklist, hasProducts, suspension } = dashboard;
  if (checklist.hasSale || suspension) {
    return null;
  }

  const steps: ChecklistStep[] = [
    { title: 'Set up your shop', isDone: true },
    {
      title: 'List a product',
      isDone: checklist.hasPublishedProduct,
      hint: 'Fans see it once you publish it.',
      onPress: () =>
        hasProducts
          ? navigation.navigate('Home', { screen: 'Products' })
          : navigation.navigate('ProductEditor'),
    },
    {
      title: 'Share your link',
      isDone: checklist.hasSharedLink,
      hint: 'Put it in your bio or your next post.',
      onPress: () => navigation.navigate('Share'),
    },
    {
      title: 'Make your first sale',
      isDone: false,
      hint: 'You will see it here right away.',
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Section
      title="Get started"
      action={
        <Typography variant="caption" color="textSecondary">
          {doneCount} of {steps.length} done
        </Typography>
      }
    >
      <Card variant="rows">
        {steps.map(step => (
          <ChecklistRow key={step.title} {...step} />
        ))}
      </Card>
    </Section>
  );
}

function ChecklistRow({ title, isDone, hint, onPress }: ChecklistStep) {
  if (isDone) {
    return (
      <View accessible aria-label={`${title}, done`}>
        <ListRow
          title={title}
          titleColor="textSecondary"
          leading={<Icon icon={CircleCheck} color="success" />}
        />
      </View>
    );
  }
  const rowProps = {
    title,
    subtitle: hint,
    leading: <Icon icon={Circle} color="textSecondary" />,
  };
  return onPress ? (
    <MenuRow {...rowProps} onPress={onPress} />
  ) : (
    <ListRow {...rowProps} />
  );
}
