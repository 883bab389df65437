import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import type {
  CreatorOrderReturn,
  FanOrderReturn,
  FormattedAddress,
} from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { getReturnLabelDocument } from '../../../domain/orderDocuments';
import { formatItem } from '../../../domain/orderItems';
import {
  describeCreatorReturn,
  describeFanReturn,
  getReturnBadge,
} from '../../../domain/orderReturns';
import { Badge, Button, Card, Column, Section, Typography } from '../common';
import { AddressSection } from '../orders/AddressSection';
import { TrackingCard } from '../orders/TrackingCard';

interface FanReturnSectionProps {
  orderReturn: FanOrderReturn;
  warehouseAddress: FormattedAddress;
}

export function FanReturnSection({
  orderReturn,
  warehouseAddress,
}: FanReturnSectionProps) {
  const navigation = useNavigation();
  return (
    <>
      <ReturnSection
        orderReturn={orderReturn}
        description={describeFanReturn(orderReturn)}
      >
        {orderReturn.canPrintLabel && (
          <Button
            label="View return label"
            icon={Tag}
            variant="tonal"
            size="small"
            onPress={() =>
              navigation.navigate(
                'DocumentViewer',
                getReturnLabelDocument(orderReturn.id),
              )
            }
            requiresConnection
          />
        )}
      </ReturnSection>
      {orderReturn.status === 'requested' && (
        <AddressSection
          title="Send your return to"
          address={warehouseAddress}
          copySubject="warehouse address"
        />
      )}
    </>
  );
}

interface CreatorReturnSectionProps {
  orderReturn: CreatorOrderReturn;
}

export function CreatorReturnSection({
  orderReturn,
}: CreatorReturnSectionProps) {
  return (
    <ReturnSection
      orderReturn={orderReturn}
      description={describeCreatorReturn(orderReturn)}
    >
      {orderReturn.forwardingTracking && (
        <TrackingCard tracking={orderReturn.forwardingTracking} />
      )}
    </ReturnSection>
  );
}

interface ReturnSectionProps {
  orderReturn: FanOrderReturn | CreatorOrderReturn;
  description: string;
  children: ReactNode;
}

function ReturnSection({
  orderReturn,
  description,
  children,
}: ReturnSectionProps) {
  return (
    <Section
      title={`Return started ${formatShortDate(orderReturn.createdAt)}`}
      action={<Badge {...getReturnBadge(orderReturn.status)} />}
    >
      <Card>
        <Column gap="xs">
          {orderReturn.items.map(item => (
            <Typography key={item.id} variant="bodyStrong">
              {formatItem(item)}
            </Typography>
          ))}
          <Typography variant="footnote" color="textSecondary">
            {description}
          </Typography>
        </Column>
        {children}
      </Card>
    </Section>
  );
}
